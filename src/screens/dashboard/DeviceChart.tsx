import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LiveChart } from '../../components/chart/LiveChart';
import { formatLimit } from '../../components/tile/deviceStatus';
import { listNetThresholds } from '../../core/alarms/alarmStatus';
import { formatForce } from '../../core/units/force';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { getSlotColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { Device, LiveValue } from '../../types/device';

interface DeviceChartProps {
  device: Device;
  value: LiveValue | undefined;
}

/** The last 30 s, with a line for each enabled alarm rule. */
export function DeviceChart({ device, value }: DeviceChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = useSetting('unit');
  const rules = useStore(useRuntime().alarms.store, state => state.rules);
  const thresholds = listNetThresholds(rules, device.id, device.tareOffset).map(
    ({ rule, thresholdKn }) => ({
      forceKn: thresholdKn,
      label: t('dashboard.threshold', {
        limit: formatLimit(
          rule,
          device.tareOffset,
          formatForce(rule.threshold, unit),
        ),
      }),
    }),
  );
  return (
    <LiveChart
      value={value}
      color={colors[getSlotColorRole(device.slot)]}
      thresholds={thresholds}
    />
  );
}
