import type { LogSession } from '../../types/log';
import { getSignedPeakKn } from '../units/force';
import type { LogReader } from './LogReader';

const SPARKLINE_COLUMN_COUNT = 24;

/** Computes what the list shows of an ended log, so that the list reads no file. */
export async function computeSessionOverview(
  log: LogReader,
): Promise<Partial<LogSession>> {
  const { session, range, csv } = log;
  const statistics = await log.readStatistics(range);
  const peak = await log.findPeak(range);
  const peakDevice = session.devices.find(({ id }) => id === peak?.deviceId);
  const { series } = await log.readChart(range, SPARKLINE_COLUMN_COUNT);
  const peakSeries = series.find(({ deviceId }) => deviceId === peak?.deviceId);
  return {
    endedAt: session.state === 'stopped' ? session.endedAt : range.endMs,
    sampleCount: statistics.reduce((sum, row) => sum + row.sampleCount, 0),
    peakKn: peak && Math.abs(peak.forceKn),
    peakSlot: peakDevice?.slot ?? null,
    byteLength: csv.endOffset,
    diskByteLength: Math.max(
      session.diskByteLength,
      csv.fileByteLength + log.getSummaryByteLength(),
    ),
    sparkline: (peakSeries?.points ?? []).map(({ minKn, maxKn }) =>
      getSignedPeakKn(minKn, maxKn),
    ),
  };
}
