import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SimBadge } from '../../components/Badge';
import { SlotBadge } from '../../components/SlotBadge';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import type { Device } from '../../types/device';
import type { PlanPoint } from '../../types/plan';
import { MarkerReading } from './MarkerReading';

export interface MarkerLabelProps {
  point: PlanPoint;
  /** The device that is in the point's slot now. */
  device: Device | undefined;
  isInAlarm: boolean;
  isSelected: boolean;
}

export function MarkerLabel({
  point: { label, deviceSlot },
  device,
  isInAlarm,
  isSelected,
}: MarkerLabelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const variant =
    device?.state !== 'connected' ? 'lost' : isInAlarm ? 'alarm' : undefined;
  const fillColor = variant === 'alarm' ? 'onFill' : undefined;
  const missingDeviceText = t(
    deviceSlot === null ? 'plans.point.notLinked' : 'plans.point.emptySlot',
  );
  return (
    <View
      style={[
        styles.label,
        variant && styles[variant],
        isSelected && styles.selected,
      ]}
    >
      <View style={styles.line}>
        {deviceSlot !== null && (
          <SlotBadge slot={deviceSlot} variant={variant} size={20} />
        )}
        <AppText
          variant="captionStrong"
          color={fillColor}
          numberOfLines={1}
          style={styles.text}
        >
          {label}
        </AppText>
      </View>
      {device && <MarkerReading device={device} fillColor={fillColor} />}
      <View style={styles.line}>
        <AppText
          variant="caption"
          color={fillColor ?? 'textSecondary'}
          numberOfLines={1}
          style={styles.text}
        >
          {device?.name ?? missingDeviceText}
        </AppText>
        {device?.transport === 'sim' && <SimBadge color={fillColor} />}
      </View>
    </View>
  );
}

// An opaque fill and a lighter outline keep the label legible on any photo.
const useStyles = createThemedStyles(colors => ({
  label: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 5,
    paddingHorizontal: 7,
    borderWidth: 1.5,
    borderColor: colors.trackOnFill,
    borderRadius: RADIUS.row,
    backgroundColor: colors.background,
  },
  lost: { backgroundColor: colors.elevated },
  alarm: { backgroundColor: colors.dangerFill },
  selected: { borderColor: colors.onFill },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
}));
