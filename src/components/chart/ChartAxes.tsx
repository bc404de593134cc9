import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import {
  FORCE_LABEL_GAP,
  type ChartGeometry,
} from '../../core/chart/chartGeometry';
import { useTheme } from '../../theme/useTheme';
import { ChartLabel } from './ChartLabel';

interface ChartAxesProps {
  geometry: ChartGeometry;
}

export function ChartAxes({ geometry }: ChartAxesProps): ReactElement {
  const { colors } = useTheme();
  const { plot, forceTicks, timeTicks } = geometry;
  const bottom = plot.y + plot.height;
  const gridPath = [
    ...forceTicks.map(({ y }) => `M${plot.x} ${y}h${plot.width}`),
    ...timeTicks.map(({ x }) => `M${x} ${bottom}v4`),
  ].join('');
  return (
    <>
      <Path d={gridPath} stroke={colors.border} />
      {forceTicks.map(({ y, label }) => (
        <ChartLabel
          key={label}
          x={plot.x - FORCE_LABEL_GAP}
          y={y + 4}
          anchor="end"
          color={colors.textSecondary}
        >
          {label}
        </ChartLabel>
      ))}
      {timeTicks.map(({ labelX, label }, index) => (
        <ChartLabel
          key={index}
          x={labelX}
          y={bottom + 19}
          anchor="middle"
          color={colors.textSecondary}
        >
          {label}
        </ChartLabel>
      ))}
    </>
  );
}
