import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../hooks/useRuntime';

/** Warns when an alarm could not be signaled in the background. */
export function DeliveryNotices(): ReactElement {
  const { t } = useTranslation();
  const { alarms, foregroundService, notificationAccess } = useRuntime();
  const permission = useStore(
    notificationAccess.store,
    state => state.permission,
  );
  const hasServiceFailed = useStore(
    foregroundService.store,
    state => state.hasFailed,
  );
  const needsPermission = useStore(alarms.store, ({ rules }) =>
    rules.some(rule => rule.enabled && rule.notify),
  );
  const isDenied = permission === 'denied';
  return (
    <>
      {(isDenied || (permission === 'undetermined' && needsPermission)) && (
        <Notice
          icon="bell-slash"
          message={t('alarms.list.notificationsOff')}
          action={{
            label: t(
              `alarms.readiness.fixes.${isDenied ? 'settings' : 'allow'}`,
            ),
            onPress: () => void notificationAccess.enableNotifications(),
          }}
        />
      )}
      {hasServiceFailed && (
        <Notice
          title={t('background.serviceFailed.title')}
          message={t('background.serviceFailed.body')}
          action={{
            label: t('common.tryAgain'),
            onPress: () => foregroundService.retry(),
          }}
        />
      )}
    </>
  );
}
