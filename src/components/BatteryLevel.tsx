import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorRole } from '../theme/colors';
import { LOW_BATTERY_PCT } from '../types/device';
import type { IconName } from './Icon';
import { IconLabel } from './IconLabel';

const ICONS: readonly IconName[] = [
  'battery-empty',
  'battery-quarter',
  'battery-half',
  'battery-three-quarters',
  'battery-full',
];

interface BatteryLevelProps {
  batteryPct: number | null;
  /** Defaults to grey, and to amber when the battery is low. */
  color?: ColorRole;
}

export function BatteryLevel({
  batteryPct,
  color,
}: BatteryLevelProps): ReactElement | null {
  const { t } = useTranslation();
  if (batteryPct === null) {
    return null;
  }
  const percent = Math.round(batteryPct);
  return (
    <IconLabel
      icon={ICONS[Math.round(percent / 25)]}
      label={t('common.percent', { percent })}
      accessibilityLabel={t('common.battery', { percent })}
      color={
        color ?? (percent <= LOW_BATTERY_PCT ? 'warning' : 'textSecondary')
      }
    />
  );
}
