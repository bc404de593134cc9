import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  /** Clamped to 0 to 1. */
  fraction: number;
  color?: ColorRole;
  height?: number;
  /** The position of a tick across the bar. From 1 upward, it is not drawn. */
  markerFraction?: number;
  /** Without it, screen readers skip the bar. */
  accessibilityLabel?: string;
}

export function ProgressBar({
  fraction,
  color = 'accent',
  height = 6,
  markerFraction,
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-hidden={accessibilityLabel === undefined}
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(getPercent(fraction))}
      style={[
        styles.track,
        color === 'onFill' && styles.trackOnFill,
        { height },
      ]}
    >
      <View
        style={[
          styles.fill,
          { width: formatLength(fraction), backgroundColor: colors[color] },
        ]}
      />
      {markerFraction !== undefined && markerFraction < 1 && (
        <View style={[styles.marker, { left: formatLength(markerFraction) }]} />
      )}
    </View>
  );
}

function getPercent(fraction: number): number {
  return Math.min(1, Math.max(0, fraction)) * 100;
}

function formatLength(fraction: number): DimensionValue {
  return `${getPercent(fraction)}%`;
}

const useStyles = createThemedStyles(colors => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  trackOnFill: { backgroundColor: colors.trackOnFill },
  fill: { height: '100%', borderRadius: RADIUS.full },
  marker: {
    position: 'absolute',
    width: 3,
    height: '100%',
    marginLeft: -1.5,
    backgroundColor: colors.text,
  },
}));
