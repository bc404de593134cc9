import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MetricGrid } from '../../components/MetricRow';
import { Notice } from '../../components/Notice';
import { NumberField } from '../../components/TextField';
import type { CalculationControlProps } from './InputPicker';

/** Only a sum has angles. */
export function AngleFields({
  control,
}: CalculationControlProps): ReactElement | null {
  const { t } = useTranslation();
  const [op, deviceSlots] = useWatch({ control, name: ['op', 'deviceSlots'] });
  if (op !== 'sum' || deviceSlots.length === 0) {
    return null;
  }
  return (
    <Card title={t('calculations.form.angles')}>
      <MetricGrid>
        {deviceSlots.map(slot => (
          <NumberField
            key={slot}
            control={control}
            name={`angleTexts.${slot - 1}`}
            label={t('calculations.form.angleLabel', { slot })}
            unit="°"
          />
        ))}
      </MetricGrid>
      <Notice tone="info" message={t('calculations.form.anglesHint')} />
    </Card>
  );
}
