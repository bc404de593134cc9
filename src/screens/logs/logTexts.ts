import { formatDuration } from '../../core/format/durations';
import { formatCount } from '../../core/format/numbers';
import { translate } from '../../i18n';
import type { LogProgress, LogSession } from '../../types/log';

/** `North leg, East leg` */
export function formatDeviceNames({ devices }: LogSession): string {
  return devices.map(({ name }) => name).join(', ');
}

/** `12 min 41 s · 60,880 samples`. An active session's totals are in `progress`. */
export function formatLogTotals(
  session: LogSession,
  progress?: LogProgress,
): string {
  const { startedAt, endedAt } = session;
  const durationMs = progress?.durationMs ?? (endedAt ?? startedAt) - startedAt;
  const count = progress?.sampleCount ?? session.sampleCount;
  const samples = translate('logList.sampleCount', {
    count,
    sampleCount: formatCount(count),
  });
  return `${formatDuration(durationMs)} · ${samples}`;
}

/** A failed log is `recovered` when the app found it at launch. */
export function getFailureLabel({ failureReason }: LogSession): string | null {
  if (failureReason === null) {
    return null;
  }
  return failureReason === 'interrupted' || failureReason === 'metadataLost'
    ? translate('logList.recovered')
    : translate('logList.failed');
}
