import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ToggleRow } from '../../components/Toggle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRuntime } from '../../hooks/useRuntime';
import { DeliveryNotices } from './DeliveryNotices';
import { ReadinessRow } from './ReadinessRow';
import { TargetRules } from './TargetRules';
import { useAlarmTargets } from './useAlarmTargets';

export function AlarmsScreen(): ReactElement {
  const { t } = useTranslation();
  const { alarms, faults } = useRuntime();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const rules = useStore(alarms.store, state => state.rules);
  const areFaultAlertsEnabled = useStore(
    faults.store,
    state => state.isEnabled,
  );
  const sections = useAlarmTargets()
    .map(target => ({
      target,
      rules: rules.filter(rule => rule.targetId === target.id),
    }))
    .filter(
      section =>
        section.target.kind !== 'offlineDevice' || section.rules.length > 0,
    );
  return (
    <Screen
      title={t('alarms.list.title')}
      actions={
        <IconButton
          icon="clock-rotate-left"
          accessibilityLabel={t('alarms.history.title')}
          onPress={() => navigation.navigate('AlarmHistory')}
        />
      }
    >
      <DeliveryNotices />
      {sections.map(section => (
        <TargetRules key={section.target.id} {...section} />
      ))}
      {sections.length === 0 && (
        <EmptyView
          icon="bell"
          title={t('alarms.list.empty.title')}
          message={t('alarms.list.empty.message')}
          action={{
            label: t('alarms.list.empty.action'),
            onPress: () => openTab('Devices'),
          }}
        />
      )}
      <Card>
        <ReadinessRow />
        <ToggleRow
          icon="tower-broadcast"
          title={t('alarms.list.faultAlerts')}
          subtitle={t('alarms.list.faultAlertsHint')}
          value={areFaultAlertsEnabled}
          onChange={isEnabled => faults.setEnabled(isEnabled)}
        />
      </Card>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('alarms.list.monitoringAid')}
      </AppText>
    </Screen>
  );
}
