import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ForceValue } from '../../components/ForceValue';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { formatFormula } from '../../core/calculations/formatFormula';
import { useCalculationValue } from '../../hooks/useCalculations';
import { useRuntime } from '../../hooks/useRuntime';
import type { Calculation } from '../../types/calculation';
import { CalculationMenu } from './CalculationMenu';
import { InputRow } from './InputRow';
import { LiveResultRow } from './LiveResultRow';

interface CalculationCardProps {
  calculation: Calculation;
}

export function CalculationCard({
  calculation,
}: CalculationCardProps): ReactElement {
  const { t } = useTranslation();
  const { calculations } = useRuntime();
  return (
    <Card
      title={calculation.name}
      trailing={<CalculationMenu calculation={calculation} />}
    >
      <LiveResultRow
        calculation={calculation}
        title={t('calculations.result')}
        subtitle={formatFormula(calculation)}
      />
      <Row
        accent="warning"
        title={t('calculations.peak')}
        accessibilityLabel={t('calculations.resetPeakLabel', {
          name: calculation.name,
        })}
        badge={<Icon name="rotate-left" size={12} color="textSecondary" />}
        value={<LivePeak calculation={calculation} />}
        onPress={() => calculations.resetPeak(calculation.id)}
      />
      {calculation.deviceSlots.map((slot, inputIndex) => (
        <InputRow
          key={slot}
          calculation={calculation}
          inputIndex={inputIndex}
        />
      ))}
    </Card>
  );
}

function LivePeak({ calculation }: CalculationCardProps): ReactElement {
  const value = useCalculationValue(calculation.id);
  return (
    <ForceValue
      forceKn={value?.peakKn ?? null}
      unit={calculation.unit}
      isLowerBound={value?.isPeakLowerBound}
    />
  );
}
