import type { StoreApi } from 'zustand/vanilla';
import { createSettingsStore } from '../../store/settingsStore';
import {
  DEFAULT_SETTINGS,
  SETTINGS_RECORD,
  type Settings,
} from '../../types/settings';
import type { RecordStorage } from '../storage/RecordStorage';

export class SettingsManager {
  readonly store: StoreApi<Settings>;

  constructor(private readonly records: RecordStorage) {
    this.store = createSettingsStore(
      records.read(SETTINGS_RECORD) ?? DEFAULT_SETTINGS,
    );
  }

  getSettings(): Settings {
    return this.store.getState();
  }

  updateSettings(changes: Partial<Settings>): void {
    this.store.setState(changes);
    this.records.write(SETTINGS_RECORD, this.getSettings());
  }
}
