import { useStore } from 'zustand';
import type { Settings } from '../types/settings';
import { useRuntime } from './useRuntime';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStore(useRuntime().settings.store, settings => settings[key]);
}
