import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ForceValue } from '../../components/ForceValue';
import { Icon } from '../../components/Icon';
import { MetricGrid, MetricRow } from '../../components/MetricRow';
import { formatForce } from '../../core/units/force';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { getSlotColorRole } from '../../theme/colors';
import type { Device, LiveValue } from '../../types/device';

interface PeakAndTareProps {
  device: Device;
  value: LiveValue | undefined;
}

/** A tap on the peak resets it, and a tap on a tare clears it. */
export function PeakAndTare({ device, value }: PeakAndTareProps): ReactElement {
  const { t } = useTranslation();
  const { devices } = useRuntime();
  const unit = useSetting('unit');
  const peakKn = value?.peak ?? null;
  const isTared = device.tareOffset !== 0;
  const canClearTare = isTared && !device.isTareLocked;
  return (
    <MetricGrid>
      <MetricRow
        label={t('live.peak')}
        accent={getSlotColorRole(device.slot)}
        value={
          <ForceValue
            testID="dashboard-peak"
            forceKn={peakKn}
            unit={unit}
            isLowerBound={value?.isPeakLowerBound}
          />
        }
        accessibilityLabel={t('dashboard.peakLabel', {
          force: formatForce(peakKn, unit),
          unit,
        })}
        onPress={() => devices.resetPeak(device.id)}
      />
      <MetricRow
        label={t('live.tare')}
        accent={isTared ? 'warning' : 'border'}
        value={
          <ForceValue
            testID="dashboard-tare"
            forceKn={device.tareOffset}
            unit={unit}
            color={isTared ? 'text' : 'textSecondary'}
          />
        }
        accessory={
          canClearTare && <Icon name="circle-xmark" color="textSecondary" />
        }
        accessibilityLabel={t('dashboard.clearTare', {
          force: formatForce(device.tareOffset, unit),
          unit,
        })}
        onPress={canClearTare ? () => devices.clearTare(device.id) : undefined}
      />
    </MetricGrid>
  );
}
