import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Toggle } from '../../components/Toggle';
import { formatRuleLimit } from '../../core/alarms/alarmText';
import { getRearmKn } from '../../core/alarms/ruleSettings';
import { formatForce } from '../../core/units/force';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import type { AlarmRule } from '../../types/alarm';
import type { AlarmTarget } from './useAlarmTargets';

interface RuleRowProps {
  rule: AlarmRule;
  target: AlarmTarget;
}

export function RuleRow({ rule, target }: RuleRowProps): ReactElement {
  const { t } = useTranslation();
  const { alarms } = useRuntime();
  const navigation = useAppNavigation();
  const state = useStore(
    alarms.store,
    ({ ruleStates }) => ruleStates[rule.id] ?? 'idle',
  );
  const limit = formatRuleLimit(rule, target.unit, target.isTared);
  const labelValues = { name: target.name, limit };
  const stateLabel = state !== 'idle' && t(`alarms.list.${state}`);
  const isArmed =
    rule.enabled && target.kind !== 'offlineDevice' && !target.isLost;
  const details = [
    t(`alarms.sounds.${rule.sound}`),
    rule.repeat && t('alarms.list.repeats'),
    stateLabel &&
      t(`alarms.list.rearms.${rule.direction}`, {
        force: formatForce(getRearmKn(rule), target.unit),
      }),
  ];
  return (
    <Row
      title={limit}
      accent={stateLabel ? 'danger' : isArmed ? 'accent' : 'border'}
      badge={
        <>
          {stateLabel && <Badge label={stateLabel} color="danger" />}
          {rule.enabled && target.isLost && (
            <Badge label={t('alarms.list.lost')} color="warning" />
          )}
        </>
      }
      accessibilityLabel={[t('alarms.list.editRule', labelValues), stateLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate('AlarmRule', {
          targetId: target.id,
          ruleId: rule.id,
        })
      }
      subtitle={
        <View style={styles.channels}>
          {rule.sound !== 'none' && (
            <Icon name="volume-high" size={12} color="textSecondary" />
          )}
          {rule.vibrate && (
            <Icon name="mobile-screen" size={12} color="textSecondary" />
          )}
          {rule.notify && <Icon name="bell" size={12} color="textSecondary" />}
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.details}
          >
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      }
      trailing={
        <Toggle
          value={rule.enabled}
          accessibilityLabel={t('alarms.list.toggleRule', labelValues)}
          onChange={enabled => alarms.setRuleEnabled(rule.id, enabled)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  channels: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  details: { flexShrink: 1 },
});
