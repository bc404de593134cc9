import { translate } from '../../i18n';
import type { Alert, HistoryEntry, TextMessage } from '../../types/alert';
import type { ForceUnit } from '../../types/units';
import { formatTime } from '../format/dates';
import {
  formatDuration,
  formatMeasuredDurationWithUnit,
} from '../format/durations';
import { formatForceWithUnit } from '../units/force';
import {
  formatAlertMessage,
  formatForceWithBasis,
  getMessageUnit,
} from './alarmText';

/** Keeps a force and its unit on one line. */
const NO_BREAK_SPACE = '\u00a0';

export function formatBannerText(alert: Alert, unit: ForceUnit): TextMessage {
  return {
    title: formatAlertTitle(alert, unit),
    body: joinDetails([
      ...listBannerDetails(alert, unit),
      formatOccurrences(alert),
    ]),
  };
}

export function formatHistoryText(
  entry: HistoryEntry,
  unit: ForceUnit,
): TextMessage {
  const { message, kind, status, durationMs } = entry;
  const duration = formatMeasuredDurationWithUnit(durationMs);
  const hasAdviceOnly = kind === 'fault' && durationMs > 0;
  return {
    title: formatAlertTitle(entry, unit),
    body: joinDetails([
      !hasAdviceOnly && formatAlertMessage(message, unit).body,
      status === 'interrupted'
        ? translate('alarms.history.atLeast', { duration })
        : durationMs > 0 && duration,
      formatOccurrences(entry),
    ]),
  };
}

/** An alarm's title gives its extreme and says so, because that force is not the live one. */
function formatAlertTitle(
  { message, extremeKn }: Alert,
  displayUnit: ForceUnit,
): string {
  if ('title' in message) {
    return message.title;
  }
  return translate(`alarms.banner.extremes.${message.direction}`, {
    name: message.targetLabel,
    force: formatForceWithBasis(
      extremeKn ?? message.forceKn,
      getMessageUnit(message, displayUnit),
      message.basis,
    ).replace(' ', NO_BREAK_SPACE),
  });
}

function listBannerDetails(
  alert: Alert,
  displayUnit: ForceUnit,
): (string | false)[] {
  const { message, status, kind, durationMs } = alert;
  const interruption =
    status === 'interrupted' && translate('alarms.banner.interrupted');
  if ('title' in message) {
    if (status === 'ongoing' || (status === 'ended' && durationMs === 0)) {
      return [message.body];
    }
    const duration = formatMeasuredDurationWithUnit(durationMs);
    return [
      // A fault's body is advice that applies only while it lasts.
      kind !== 'fault' && message.body,
      interruption || translate('alarms.banner.ended', { duration }),
    ];
  }
  const force = formatForceWithUnit(
    message.thresholdKn,
    getMessageUnit(message, displayUnit),
  );
  return [
    translate(
      `alarms.banner.${status === 'ongoing' ? 'ongoing' : 'past'}.${message.direction}`,
      {
        force,
        duration: formatDuration(durationMs),
        time: formatTime(alert.startedAt),
      },
    ),
    interruption,
  ];
}

function formatOccurrences({ occurrenceCount: count }: Alert): string | false {
  return count > 1 && translate('alarms.banner.occurrences', { count });
}

function joinDetails(details: readonly (string | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
