import { useCallback } from 'react';
import type { ChartCursor } from '../../store/chartViewStore';
import type { LogSample, OpenLog } from '../../types/analysis';
import { useLogTask } from './useLogTask';

export interface CursorReading {
  t: number;
  /** A device in a gap has none. */
  samples: LogSample[];
}

async function readCursor(
  log: OpenLog,
  { t, snapMs }: ChartCursor,
  deviceId: string,
): Promise<CursorReading> {
  const peak = await log.findPeak(
    {
      startMs: Math.max(log.range.startMs, t - snapMs),
      endMs: Math.min(log.range.endMs, t + snapMs + 1),
    },
    [deviceId],
  );
  const nearest = await log.readSamplesAt(peak?.t ?? t);
  // Samples can share a millisecond, so the nearest one need not be the peak.
  const samples = nearest.map(sample =>
    peak && sample.deviceId === deviceId ? peak : sample,
  );
  const ownSample = samples.find(sample => sample.deviceId === deviceId);
  return { t: ownSample?.t ?? t, samples };
}

/** The logged samples at the cursor, which snaps to a sample of `deviceId`. No value is interpolated. */
export function useCursorReading(
  log: OpenLog,
  cursor: ChartCursor | null,
  deviceId: string,
): CursorReading | null {
  const { value, errorCode } = useLogTask(
    useCallback(
      async () => cursor && readCursor(log, cursor, deviceId),
      [log, cursor, deviceId],
    ),
  );
  return cursor && !errorCode ? (value ?? null) : null;
}
