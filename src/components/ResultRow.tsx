import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isAlarmActive } from '../core/alarms/alarmStatus';
import { formatRuleLimit } from '../core/alarms/alarmText';
import { createThemedStyles } from '../theme/createThemedStyles';
import type { AlarmLevel, AlarmRule } from '../types/alarm';
import type { ForceUnit } from '../types/units';
import { AppText } from './AppText';
import { SimBadge } from './Badge';
import { ForceValue } from './ForceValue';
import { IconLabel } from './IconLabel';
import { Row, type RowProps } from './Row';

const MAX_VALUE_WIDTH = 130;

interface ResultRowProps extends Pick<
  RowProps,
  'onPress' | 'accessibilityLabel'
> {
  title: string;
  subtitle?: string;
  /** Null unless every input is live. */
  forceKn: number | null;
  unit: ForceUnit;
  isSimulated: boolean;
  isTared: boolean;
  alarm: {
    level: AlarmLevel;
    rule: Pick<AlarmRule, 'direction' | 'threshold' | 'basis'> | null;
  };
}

/** A calculation's result, local or remote. */
export function ResultRow({
  subtitle,
  forceKn,
  unit,
  isSimulated,
  isTared,
  alarm: { level, rule },
  ...rowProps
}: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isInAlarm = isAlarmActive(level);
  const alarmColor = isInAlarm ? 'onFill' : undefined;
  return (
    <Row
      {...rowProps}
      accent={alarmColor ?? (forceKn === null ? 'textSecondary' : 'accent')}
      titleColor={alarmColor}
      badge={isSimulated && <SimBadge color={alarmColor} />}
      value={
        <ForceValue
          forceKn={forceKn}
          unit={unit}
          size="large"
          color={alarmColor}
          maxWidth={MAX_VALUE_WIDTH}
          testID="calculation-result"
        />
      }
      style={isInAlarm && styles.alarm}
    >
      {subtitle !== undefined && (
        <AppText variant="caption" color={alarmColor ?? 'textSecondary'}>
          {subtitle}
        </AppText>
      )}
      {forceKn === null && (
        <IconLabel
          icon="link-slash"
          label={t('calculations.inputLost')}
          color={alarmColor}
        />
      )}
      {rule && (
        <IconLabel
          icon={isInAlarm ? 'triangle-exclamation' : 'bell'}
          label={t(
            isInAlarm ? 'calculations.inAlarm' : 'calculations.alarmSet',
            { limit: formatRuleLimit(rule, unit, isTared) },
          )}
          color={alarmColor}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  alarm: { backgroundColor: colors.dangerFill },
}));
