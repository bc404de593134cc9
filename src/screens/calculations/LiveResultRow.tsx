import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ResultRow } from '../../components/ResultRow';
import { getAlarmStatus } from '../../core/alarms/alarmStatus';
import { useCalculationValue } from '../../hooks/useCalculations';
import { useRuntime } from '../../hooks/useRuntime';
import type { Calculation } from '../../types/calculation';

interface LiveResultRowProps {
  calculation: Calculation;
  title: string;
  subtitle: string;
  onPress?(): void;
}

export function LiveResultRow({
  calculation,
  ...rowProps
}: LiveResultRowProps): ReactElement {
  const { t } = useTranslation();
  const value = useCalculationValue(calculation.id);
  const alarm = useStore(
    useRuntime().alarms.store,
    useShallow(state => getAlarmStatus(state, calculation.id)),
  );
  return (
    <ResultRow
      {...rowProps}
      forceKn={value?.netKn ?? null}
      unit={calculation.unit}
      isSimulated={value?.isSimulated ?? false}
      isTared={value?.netKn !== value?.grossKn}
      alarm={alarm}
      accessibilityLabel={t('calculations.openLabel', {
        name: calculation.name,
      })}
    />
  );
}
