import { translate } from '../../i18n';
import type { AlertCenter } from './AlertCenter';

/** Takes the same path as a real alarm, so it shows what the phone's settings let through. */
export function raiseTestAlarm(alerts: AlertCenter): void {
  alerts.raiseMomentary({
    key: 'testAlarm',
    kind: 'alarm',
    message: {
      title: translate('alarms.test.title'),
      body: translate('alarms.test.body'),
    },
  });
}
