import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTargetLabel } from '../../core/alarms/alarmText';
import { formatForceWithUnit } from '../../core/units/force';
import { useSetting } from '../../hooks/useSetting';
import { getSlotColorRole } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { LiveSparkline } from '../chart/LiveSparkline';
import { ForceValue } from '../ForceValue';
import { PillButton } from '../PillButton';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';
import {
  describeMissingValue,
  getConnectionStatus,
  getLimitStatus,
  getShownFreshness,
  isInAlarm,
  isLost,
  type DeviceSnapshot,
} from './deviceStatus';
import { TileDetails } from './TileDetails';
import { useTileWidth } from './TileGrid';
import { TileHeader } from './TileHeader';

const PADDING = 11;
const BORDER_WIDTH = 1;
const SPARKLINE_HEIGHT = 42;
/** A narrower tile drops its sparkline, so that a small phone shows all four forces at once. */
const MIN_REGULAR_WIDTH = 150;

interface DeviceTileProps extends DeviceSnapshot {
  /** Without it, the tile is read-only. */
  onPress?(): void;
  /** Shows a Dismiss button, in place of `onPress`. */
  onDismiss?(): void;
}

/** One device in a TileGrid. It reads no device store, so it serves local and remote devices. */
export function DeviceTile({
  onPress,
  onDismiss,
  ...snapshot
}: DeviceTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const unit = useSetting('unit');
  const width = useTileWidth();
  const isCompact = width < MIN_REGULAR_WIDTH;

  const { device, value, alarm } = snapshot;
  const forceKn = value?.lastValue ?? null;
  const freshness = getShownFreshness(snapshot);
  const isSimulated = device.transport === 'sim';
  const variant = isLost(snapshot)
    ? 'lost'
    : isInAlarm(snapshot)
      ? 'alarm'
      : undefined;
  const fillColor = variant === 'alarm' ? 'onFill' : undefined;
  const limitStatus = getLimitStatus(snapshot, unit);
  const statuses = [
    limitStatus,
    freshness === 'live' ? null : getConnectionStatus(snapshot),
  ].filter(status => status !== null);

  const content = (
    <>
      <TileHeader
        name={device.name}
        slot={device.slot}
        isSimulated={isSimulated}
        variant={variant}
      />
      <ForceValue
        testID={`tile-force-${device.slot}`}
        forceKn={forceKn}
        unit={unit}
        freshness={freshness}
        isLowerBound={value?.isOverloaded}
        size={isCompact ? 'compactTile' : 'tile'}
        color={fillColor}
        maxWidth={width - 2 * (PADDING + BORDER_WIDTH)}
      />
      {value && freshness !== 'none' ? (
        !isCompact && (
          <LiveSparkline
            value={value}
            color={colors[fillColor ?? getSlotColorRole(device.slot)]}
            height={SPARKLINE_HEIGHT}
          />
        )
      ) : (
        <AppText
          variant="caption"
          color={fillColor ?? 'textSecondary'}
          style={!isCompact && styles.explanation}
        >
          {describeMissingValue(snapshot, unit)}
        </AppText>
      )}
      <ProgressBar
        fraction={freshness === 'live' ? (alarm.fraction ?? 0) : 0}
        color={fillColor ?? limitStatus?.color}
      />
      <TileDetails
        device={device}
        value={value}
        unit={unit}
        statuses={statuses}
        fillColor={fillColor}
      />
    </>
  );

  const testID = `tile-${device.slot}`;
  const style = [
    styles.tile,
    isCompact && styles.compact,
    variant && styles[variant],
    { width },
  ];
  if (onPress && !onDismiss) {
    const accessibilityLabel = [
      formatTargetLabel(device.name, isSimulated),
      ...(forceKn !== null && freshness !== 'none'
        ? [formatForceWithUnit(forceKn, unit)]
        : []),
      ...statuses.map(status => status.label),
    ].join(', ');
    return (
      <Touchable
        testID={testID}
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress()}
        style={style}
      >
        {content}
      </Touchable>
    );
  }
  return (
    <View testID={testID} style={style}>
      {content}
      {onDismiss && (
        <PillButton
          label={t('common.dismiss')}
          accessibilityLabel={t('live.dismissTile', { name: device.name })}
          variant="outline"
          size="small"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    gap: 6,
    padding: PADDING,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  compact: { gap: 3, paddingVertical: 8 },
  lost: { backgroundColor: colors.elevated },
  alarm: { borderColor: colors.dangerFill, backgroundColor: colors.dangerFill },
  explanation: { minHeight: SPARKLINE_HEIGHT },
}));
