import type { StoreApi } from 'zustand/vanilla';
import {
  createAlertHistoryStore,
  type AlertHistoryStoreState,
} from '../../store/alertHistoryStore';
import { HISTORY_ENTRY_RECORD, type HistoryEntry } from '../../types/alert';
import { createId } from '../storage/createId';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '../time/Scheduler';

export const MAX_HISTORY_LENGTH = 1000;
const FLUSH_INTERVAL_MS = 2000;

/**
 * The newest alerts, one record each. A new entry is stored at once, so that it
 * survives a crash. Updates are stored every 2 s, however often they come.
 */
export class AlertHistory {
  readonly store: StoreApi<AlertHistoryStoreState>;
  private readonly unsavedIds = new Set<string>();

  constructor(
    private readonly records: RecordStorage,
    scheduler: Scheduler,
  ) {
    this.store = createAlertHistoryStore(
      records
        .readAll(HISTORY_ENTRY_RECORD)
        .map(markInterrupted)
        .sort((first, second) => second.sequenceNumber - first.sequenceNumber),
    );
    scheduler.runEvery(FLUSH_INTERVAL_MS, () => this.flush());
  }

  /** Newest first. */
  listEntries(): readonly HistoryEntry[] {
    return this.store.getState().entries;
  }

  addEntry(fields: Omit<HistoryEntry, 'id' | 'sequenceNumber'>): HistoryEntry {
    const entries = this.listEntries();
    const entry = {
      ...fields,
      id: createId(fields.startedAt),
      sequenceNumber: (entries[0]?.sequenceNumber ?? 0) + 1,
    };
    this.records.write(HISTORY_ENTRY_RECORD, entry, entry.id);
    const newEntries = [entry, ...entries];
    if (newEntries.length > MAX_HISTORY_LENGTH) {
      const [evicted] = newEntries.splice(findEvictionIndex(newEntries), 1);
      this.records.remove(HISTORY_ENTRY_RECORD, evicted.id);
    }
    this.store.setState({ entries: newEntries });
    return entry;
  }

  updateEntry(id: string, changes: Partial<HistoryEntry>): void {
    const entries = this.listEntries().slice();
    const index = entries.findIndex(entry => entry.id === id);
    if (index >= 0) {
      entries[index] = { ...entries[index], ...changes };
      this.unsavedIds.add(id);
      this.store.setState({ entries });
    }
  }

  /** Marks every unacknowledged entry of `key`, and stores the change at once. */
  acknowledgeEntries(key: string, acknowledgedAt: number): void {
    const entries = this.listEntries().map(entry => {
      if (entry.key !== key || entry.acknowledgedAt !== null) {
        return entry;
      }
      this.unsavedIds.add(entry.id);
      return { ...entry, acknowledgedAt };
    });
    this.store.setState({ entries });
    this.flush();
  }

  flush(): void {
    if (this.unsavedIds.size > 0) {
      this.listEntries()
        .filter(({ id }) => this.unsavedIds.has(id))
        .forEach(entry =>
          this.records.write(HISTORY_ENTRY_RECORD, entry, entry.id),
        );
      this.unsavedIds.clear();
    }
  }
}

function markInterrupted(entry: HistoryEntry): HistoryEntry {
  return entry.status === 'ongoing'
    ? { ...entry, status: 'interrupted' }
    : entry;
}

/** The oldest entry that no banner and no ongoing alert depends on. */
function findEvictionIndex(entries: readonly HistoryEntry[]): number {
  const newerKeys = new Set<string>();
  let evictionIndex = entries.length - 1;
  entries.forEach(({ key, status, acknowledgedAt }, index) => {
    if (
      newerKeys.has(key) ||
      (acknowledgedAt !== null && status !== 'ongoing')
    ) {
      evictionIndex = index;
    }
    newerKeys.add(key);
  });
  return evictionIndex;
}
