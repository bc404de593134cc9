import type { ReactElement } from 'react';
import { layOutTrace, type LiveTrace } from '../../core/chart/liveTrace';
import { Sparkline } from './Sparkline';

interface LiveSparklineProps {
  value: LiveTrace;
  color: string;
  height: number;
}

/** The last 30 s of a device, without axes. */
export function LiveSparkline({
  value,
  color,
  height,
}: LiveSparklineProps): ReactElement {
  const { segments, timeRange } = layOutTrace(value);
  return (
    <Sparkline
      segments={segments}
      timeRange={timeRange}
      color={color}
      height={height}
    />
  );
}
