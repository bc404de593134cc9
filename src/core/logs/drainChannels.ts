import type { DeviceChannel } from './DeviceChannel';

export interface RowSink {
  addRow(deviceIndex: number, t: number, forceKn: number): void;
}

/** Moves the rows older than `watermarkMs` to `sink`, in time order and then in device order. */
export function drainChannels(
  channels: readonly DeviceChannel[],
  watermarkMs: number,
  sink: RowSink,
): void {
  const rowCounts = channels.map(() => 0);
  const nextTimes = channels.map(channel => channel.times[0] ?? Infinity);
  for (;;) {
    let deviceIndex = 0;
    for (let index = 1; index < nextTimes.length; index++) {
      if (nextTimes[index] < nextTimes[deviceIndex]) {
        deviceIndex = index;
      }
    }
    const t = nextTimes[deviceIndex];
    if (t >= watermarkMs) {
      break;
    }
    const { times, forcesKn } = channels[deviceIndex];
    const rowIndex = rowCounts[deviceIndex]++;
    sink.addRow(deviceIndex, t, forcesKn[rowIndex]);
    nextTimes[deviceIndex] = times[rowIndex + 1] ?? Infinity;
  }
  channels.forEach((channel, index) =>
    channel.removeRows(rowCounts[index], watermarkMs),
  );
}
