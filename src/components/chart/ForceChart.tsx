import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { estimateLabelWidth } from '../../core/chart/axes';
import type { ChartGeometry } from '../../core/chart/chartGeometry';
import { useTheme } from '../../theme/useTheme';
import type { ChartMark } from '../../types/chart';
import { ChartAxes } from './ChartAxes';
import { ChartLabel } from './ChartLabel';

interface ForceChartProps {
  geometry: ChartGeometry<{ color: string }>;
}

const LINE_PROPS = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** Relative SVG paths from a point on the plot's top edge: a triangle and a square. */
const MARK_SHAPES: Record<ChartMark['kind'], string> = {
  alarm: 'l-4.5 -8h9z',
  note: 'm-3.5 -1h7v-7h-7z',
};

/** Draws a chart over its parent, which has the size that `geometry` was computed for and the color of a card. */
export const ForceChart = memo(function ForceChart({
  geometry,
}: ForceChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { plot, lines, thresholds, targetBand, gaps, marks } = geometry;
  const gapLabel = t('chart.gap');
  const getMarksPath = (kind: ChartMark['kind']): string =>
    marks
      .filter(mark => mark.kind === kind)
      .map(({ x }) => `M${x} ${plot.y}${MARK_SHAPES[kind]}`)
      .join('');

  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width="100%" height="100%">
        {targetBand && (
          <Rect {...targetBand} fill={colors.accent} fillOpacity={0.2} />
        )}
        <Path
          d={gaps
            .map(
              ({ x, y, width, height }) =>
                `M${x} ${y}h${width}v${height}h${-width}z`,
            )
            .join('')}
          fill={colors.textSecondary}
          fillOpacity={0.22}
        />
        <ChartAxes geometry={geometry} />
        {thresholds.map(({ y }, index) => (
          <Line
            key={index}
            x1={plot.x}
            x2={plot.x + plot.width}
            y1={y}
            y2={y}
            stroke={colors.danger}
            strokeDasharray="5 4"
          />
        ))}
        <Path d={getMarksPath('alarm')} fill={colors.danger} />
        <Path d={getMarksPath('note')} fill={colors.accent} />
        {gaps
          .filter(
            ({ width }) =>
              gaps.length === 1 || width >= estimateLabelWidth(gapLabel),
          )
          .map(({ x, y, width, height }, index) => (
            <ChartLabel
              key={index}
              x={x + width / 2}
              y={y + height - 7}
              anchor="middle"
              color={colors.textSecondary}
              outlineColor={colors.surface}
            >
              {gapLabel}
            </ChartLabel>
          ))}
        {thresholds.map(({ labelY, label }, index) => (
          <ChartLabel
            key={index}
            x={plot.x + 4}
            y={labelY}
            anchor="start"
            color={colors.danger}
            outlineColor={colors.surface}
          >
            {label}
          </ChartLabel>
        ))}
        {/* Last, so that no label hides a peak. */}
        {lines.map(({ series, linePath, dotsPath }, index) => (
          <Fragment key={index}>
            <Path
              {...LINE_PROPS}
              d={linePath}
              stroke={series.color}
              strokeWidth={1.75}
            />
            <Path
              {...LINE_PROPS}
              d={dotsPath}
              stroke={series.color}
              strokeWidth={6}
            />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
