import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { computeSparklinePaths } from '../../core/chart/sparklineGeometry';
import type { TimeRange } from '../../types/analysis';
import type { ChartSegment } from '../../types/chart';
import { useLayoutSize } from './useLayoutSize';

interface SparklineProps {
  segments: readonly ChartSegment[];
  timeRange: TimeRange;
  color: string;
  height: number;
}

/** A chart without axes, as wide as its parent. */
export function Sparkline({
  segments,
  timeRange,
  color,
  height,
}: SparklineProps): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const paths =
    width > 0 && computeSparklinePaths({ width, height, segments, timeRange });
  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      {paths && (
        <Svg width="100%" height={height}>
          <Path d={paths.areaPath} fill={color} fillOpacity={0.18} />
          <Path
            d={paths.linePath}
            fill="none"
            stroke={color}
            strokeWidth={1.75}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
