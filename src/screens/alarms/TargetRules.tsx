import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AlarmRule } from '../../types/alarm';
import { RuleRow } from './RuleRow';
import { TargetCard } from './TargetCard';
import type { AlarmTarget } from './useAlarmTargets';

interface TargetRulesProps {
  target: AlarmTarget;
  rules: readonly AlarmRule[];
}

export function TargetRules({ target, rules }: TargetRulesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addButton = (
    <PillButton
      label={t('alarms.list.addAlarm')}
      accessibilityLabel={t('alarms.list.addAlarmTo', { name: target.name })}
      icon="plus"
      variant="link"
      size="small"
      onPress={() => navigation.navigate('AlarmRule', { targetId: target.id })}
    />
  );
  return (
    <TargetCard
      target={target}
      trailing={
        target.kind === 'offlineDevice'
          ? t('alarms.list.notConnected')
          : addButton
      }
    >
      {rules.map(rule => (
        <RuleRow key={rule.id} rule={rule} target={target} />
      ))}
      {rules.length === 0 && (
        <Row
          isPlaceholder
          icon="bell-slash"
          title={t(
            target.kind === 'calculation'
              ? 'alarms.list.noCalculationRules'
              : 'alarms.list.noDeviceRules',
          )}
        />
      )}
    </TargetCard>
  );
}
