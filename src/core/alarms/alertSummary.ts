import type {
  Alert,
  AlertKind,
  AlertMessage,
  HistoryEntry,
} from '../../types/alert';

const KIND_ORDER: Record<AlertKind, number> = { alarm: 0, fault: 1, notice: 2 };

/** The lower force for a `below` alarm, the higher for an `above` alarm, and otherwise the larger magnitude. */
export function chooseExtremeKn(
  message: AlertMessage,
  firstKn: number | null,
  secondKn: number | null,
): number | null {
  if (firstKn === null || secondKn === null) {
    return firstKn ?? secondKn;
  }
  if ('direction' in message) {
    return message.direction === 'above'
      ? Math.max(firstKn, secondKn)
      : Math.min(firstKn, secondKn);
  }
  return Math.abs(secondKn) > Math.abs(firstKn) ? secondKn : firstKn;
}

/** False after a rule's direction or basis was edited, when the extremes of its alarms cannot be combined. */
export function areForcesComparable(
  first: AlertMessage,
  second: AlertMessage,
): boolean {
  if ('title' in first || 'title' in second) {
    return true;
  }
  return (
    first.direction === second.direction &&
    (first.basis === 'net') === (second.basis === 'net')
  );
}

/** One alert for each key that has unacknowledged `entries`, which are newest first. The most urgent comes first. */
export function summarizeAlerts(entries: readonly HistoryEntry[]): Alert[] {
  const alerts = new Map<string, Alert>();
  for (const entry of entries) {
    if (entry.acknowledgedAt === null) {
      const newer = alerts.get(entry.key);
      alerts.set(entry.key, newer ? addOlderEntry(newer, entry) : entry);
    }
  }
  return [...alerts.values()].sort(
    (first, second) =>
      KIND_ORDER[first.kind] - KIND_ORDER[second.kind] ||
      Number(second.status === 'ongoing') - Number(first.status === 'ongoing'),
  );
}

function addOlderEntry(alert: Alert, entry: HistoryEntry): Alert {
  return {
    ...alert,
    occurrenceCount: alert.occurrenceCount + entry.occurrenceCount,
    extremeKn: areForcesComparable(alert.message, entry.message)
      ? chooseExtremeKn(alert.message, alert.extremeKn, entry.extremeKn)
      : alert.extremeKn,
  };
}
