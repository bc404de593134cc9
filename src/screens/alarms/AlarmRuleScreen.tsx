import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../types/navigation';
import { RuleForm } from './RuleForm';
import { useAlarmTargets } from './useAlarmTargets';

export function AlarmRuleScreen({
  route,
  navigation,
}: ScreenProps<'AlarmRule'>): ReactElement {
  const { targetId, ruleId } = route.params;
  const { t } = useTranslation();
  const { alarms } = useRuntime();
  // Read once, so that the form stays in place while it closes after a delete.
  const [rule] = useState(() =>
    ruleId === undefined ? undefined : alarms.getRule(ruleId),
  );
  const targets = useAlarmTargets();
  const target = targets.find(({ id }) => id === targetId);
  if (!target || (ruleId !== undefined && !rule)) {
    return (
      <Screen title={t('alarms.form.editTitle')}>
        <EmptyView
          icon="bell-slash"
          title={t('alarms.form.missing.title')}
          message={t('alarms.form.missing.message')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  const otherDevices = targets.filter(
    ({ id, kind }) => kind === 'device' && id !== targetId,
  );
  return (
    <RuleForm
      target={target}
      rule={rule}
      copyTargets={target.kind === 'calculation' ? [] : otherDevices}
    />
  );
}
