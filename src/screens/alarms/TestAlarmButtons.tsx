import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/ButtonRow';
import { PillButton } from '../../components/PillButton';
import { raiseTestAlarm } from '../../core/alarms/testAlarm';
import { useDevices } from '../../hooks/useDevices';
import { useRuntime } from '../../hooks/useRuntime';

const DELAY_SECONDS = 10;

export function TestAlarmButtons(): ReactElement {
  const { t } = useTranslation();
  const { alerts, scheduler, toasts } = useRuntime();
  // The app runs in the background only while it has something to monitor.
  const runsInBackground = useDevices().some(
    ({ state }) => state !== 'disconnected',
  );
  const delay = { seconds: DELAY_SECONDS };

  const scheduleTest = (): void => {
    scheduler.runAfter(DELAY_SECONDS * 1000, () => raiseTestAlarm(alerts));
    toasts.emit({
      tone: 'success',
      title: t('alarms.readiness.delayedTestStarted'),
      body: t('alarms.readiness.delayedTestBody', delay),
    });
  };

  return (
    <ButtonRow>
      {runsInBackground && (
        <PillButton
          label={t('alarms.readiness.delayedTest', delay)}
          variant="secondary"
          onPress={scheduleTest}
        />
      )}
      <PillButton
        label={t('alarms.readiness.test')}
        onPress={() => raiseTestAlarm(alerts)}
      />
    </ButtonRow>
  );
}
