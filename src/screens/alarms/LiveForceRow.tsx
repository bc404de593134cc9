import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ForceValue } from '../../components/ForceValue';
import { IconLabel } from '../../components/IconLabel';
import { MetricRow } from '../../components/MetricRow';
import { isPastThreshold } from '../../core/alarms/ruleSettings';
import { useCalculationValue } from '../../hooks/useCalculations';
import { useLiveValue } from '../../hooks/useLiveValue';
import type { RuleSettings } from '../../types/alarm';
import type { AlarmTarget } from './useAlarmTargets';

interface LiveForceRowProps {
  target: AlarmTarget;
  basis: RuleSettings['basis'];
  /** The rule as typed so far. Undefined while the form is invalid. */
  draft: RuleSettings | undefined;
}

/** The force that the rule would compare now. */
export function LiveForceRow({
  target,
  basis,
  draft,
}: LiveForceRowProps): ReactElement {
  const { t } = useTranslation();
  const forceKn = useLiveForceKn(target.id, basis);
  const willFire =
    forceKn !== null && draft?.enabled && isPastThreshold(draft, forceKn);
  return (
    <MetricRow
      label={t(
        target.isTared
          ? `alarms.form.nowWithBasis.${basis}`
          : 'alarms.form.now',
      )}
      accent={willFire ? 'warning' : 'accent'}
      value={
        <View style={styles.line}>
          <ForceValue forceKn={forceKn} unit={target.unit} size="large" />
          {willFire && (
            <IconLabel
              icon="triangle-exclamation"
              color="warning"
              label={t('alarms.form.alreadyPast')}
            />
          )}
        </View>
      }
    />
  );
}

function useLiveForceKn(
  targetId: string,
  basis: RuleSettings['basis'],
): number | null {
  const deviceValue = useLiveValue(targetId);
  const result = useCalculationValue(targetId);
  if (result) {
    return basis === 'gross' ? result.grossKn : result.netKn;
  }
  if (deviceValue?.freshness !== 'live') {
    return null;
  }
  return basis === 'gross' ? deviceValue.lastGrossKn : deviceValue.lastValue;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
