import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ChartGeometry } from '../../core/chart/chartGeometry';
import { getSlotColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { LogDevice } from '../../types/log';
import type { CursorReading } from './useCursorReading';

interface CursorOverlayProps {
  geometry: ChartGeometry;
  devices: readonly LogDevice[];
  reading: CursorReading;
}

/** A layer of its own, so that moving the cursor does not draw the lines again. */
export function CursorOverlay({
  geometry: { plot, getX, getY },
  devices,
  reading,
}: CursorOverlayProps): ReactElement | null {
  const { colors } = useTheme();
  const x = getX(reading.t);
  if (x < plot.x || x > plot.x + plot.width) {
    return null;
  }
  return (
    <View style={styles.overlay}>
      <Svg width="100%" height="100%">
        <Path d={`M${x} ${plot.y}v${plot.height}`} stroke={colors.text} />
        {devices.map(({ id, slot }) => {
          const sample = reading.samples.find(item => item.deviceId === id);
          return (
            sample && (
              <Circle
                key={id}
                cx={getX(sample.t)}
                cy={getY(sample.forceKn)}
                r={5}
                fill={colors[getSlotColorRole(slot)]}
                stroke={colors.surface}
                strokeWidth={2}
              />
            )
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
