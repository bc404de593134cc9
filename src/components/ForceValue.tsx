import type { ReactElement } from 'react';
import { formatMeasuredForce } from '../core/units/force';
import type { Freshness } from '../types/device';
import type { ForceUnit } from '../types/units';
import { Measurement, type MeasurementProps } from './Measurement';

interface ForceValueProps extends Omit<MeasurementProps, 'text' | 'unit'> {
  forceKn: number | null;
  unit: ForceUnit;
  /** A stale force is grey, and one with freshness `none` is a dash. */
  freshness?: Freshness;
  /** Prefixes "≥", for a force measured while the cell reported overload. */
  isLowerBound?: boolean;
  isUnitHidden?: boolean;
}

export function ForceValue({
  forceKn,
  unit,
  freshness = 'live',
  isLowerBound,
  isUnitHidden,
  color = 'text',
  ...measurementProps
}: ForceValueProps): ReactElement {
  const shownKn = freshness === 'none' ? null : forceKn;
  const hasValue = shownKn !== null;
  const isMuted = color !== 'onFill' && (!hasValue || freshness === 'stale');
  return (
    <Measurement
      text={formatMeasuredForce(shownKn, unit, isLowerBound)}
      unit={hasValue && !isUnitHidden ? unit : undefined}
      color={isMuted ? 'textSecondary' : color}
      {...measurementProps}
    />
  );
}
