import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SimBadge } from '../../components/Badge';
import { ForceValue } from '../../components/ForceValue';
import { IconLabel } from '../../components/IconLabel';
import { Row } from '../../components/Row';
import { SlotBadge } from '../../components/SlotBadge';
import { useCalculationValue } from '../../hooks/useCalculations';
import { useDevices } from '../../hooks/useDevices';
import { useLiveValue } from '../../hooks/useLiveValue';
import type { Calculation } from '../../types/calculation';

interface InputRowProps {
  calculation: Calculation;
  inputIndex: number;
}

/** Names the device that is in the slot now, so that a swapped cell is visible. */
export function InputRow({
  calculation,
  inputIndex,
}: InputRowProps): ReactElement {
  const { t } = useTranslation();
  const slot = calculation.deviceSlots[inputIndex];
  const angle = calculation.anglesDeg[inputIndex];
  const device = useDevices().find(other => other.slot === slot);
  const value = useLiveValue(device?.id ?? '');
  const share = useCalculationValue(calculation.id)?.shares?.[inputIndex];
  const hasValue = value !== undefined && value.freshness !== 'none';
  const details = [
    share !== undefined &&
      t('calculations.share', { percent: Math.round(share * 100) }),
    angle > 0 && t('calculations.angle', { angle }),
  ].filter(Boolean);
  return (
    <Row
      leading={
        <SlotBadge slot={slot} variant={hasValue ? undefined : 'lost'} />
      }
      title={device?.name ?? t('calculations.emptySlot')}
      badge={device?.transport === 'sim' && <SimBadge />}
      subtitle={details.length > 0 ? details.join(' · ') : undefined}
      value={
        hasValue ? (
          <ForceValue
            forceKn={value.lastValue}
            freshness={value.freshness}
            isLowerBound={value.isOverloaded}
            unit={calculation.unit}
            size="small"
          />
        ) : (
          <IconLabel icon="link-slash" label={t('calculations.lost')} />
        )
      }
    />
  );
}
