import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import type { ReadinessFix } from '../../core/alarms/readiness';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRuntime } from '../../hooks/useRuntime';
import { PlatformLimits } from './PlatformLimits';
import { TestAlarmButtons } from './TestAlarmButtons';
import { useReadinessChecks } from './useReadinessChecks';

export function ReadinessScreen(): ReactElement {
  const { t } = useTranslation();
  const checks = useReadinessChecks();
  const applyFix = useApplyFix();
  const count = checks.filter(check => check.fix).length;
  return (
    <Screen title={t('alarms.readiness.title')} footer={<TestAlarmButtons />}>
      <Card
        title={t('alarms.readiness.checks')}
        trailing={
          count > 0
            ? t('alarms.readiness.problems', { count })
            : t('alarms.readiness.ready')
        }
      >
        {checks.map(({ title, detail, fix }, index) => (
          <Row
            key={index}
            icon={fix ? 'triangle-exclamation' : 'circle-check'}
            iconColor={fix ? 'warning' : 'accent'}
            title={title}
            subtitle={detail}
            trailing={
              fix && (
                <PillButton
                  label={t(`alarms.readiness.fixes.${fix.type}`)}
                  accessibilityLabel={`${title}: ${t(`alarms.readiness.fixes.${fix.type}`)}`}
                  variant="warningOutline"
                  size="small"
                  onPress={() => applyFix(fix)}
                />
              )
            }
          />
        ))}
      </Card>
      <PlatformLimits />
    </Screen>
  );
}

function useApplyFix(): (fix: ReadinessFix) => void {
  const { faults, foregroundService, notificationAccess, services } =
    useRuntime();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  return fix => {
    switch (fix.type) {
      case 'allow':
        return notificationAccess.enableNotifications();
      case 'settings':
        return fix.page === 'notifications'
          ? services.systemSettings.openNotificationSettings()
          : services.systemSettings.openBatteryOptimizationSettings();
      case 'retry':
        return foregroundService.retry();
      case 'turnOn':
        return faults.setEnabled(true);
      case 'openLogs':
        return openTab('Logs');
      case 'openDevices':
        return openTab('Devices');
      case 'addAlarm':
        return navigation.navigate('AlarmRule', { targetId: fix.targetId });
    }
  };
}
