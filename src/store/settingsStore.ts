import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Settings } from '../types/settings';

export function createSettingsStore(settings: Settings): StoreApi<Settings> {
  return createStore(() => settings);
}
