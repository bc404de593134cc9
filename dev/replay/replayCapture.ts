import { FrameDecoder } from '../../src/core/links/lineScale/FrameDecoder';
import {
  FRAME_LENGTH,
  TERMINATOR,
} from '../../src/core/links/lineScale/parseFrame';
import { createRuntime } from '../../src/runtime/createRuntime';
import type { BinaryString } from '../../src/services/FileSystem';
import type { SampleRateHz } from '../../src/types/settings';
import { createFakeServices } from '../fakes/createFakeServices';
import { flushMicrotasks, VirtualClock } from '../fakes/VirtualClock';

const DEVICE = {
  id: 'capture',
  name: 'LineScale 3',
  transport: 'ble',
} as const;
/** File writes settle at this interval of virtual time. */
const SETTLE_INTERVAL_MS = 250;

export interface ReplayOptions {
  logRateHz: SampleRateHz;
  alarmAboveKn?: number;
}

interface ReplayResult {
  csv: BinaryString;
  summary: {
    /** Valid measurements. */
    frameCount: number;
    rejectedFrameCount: number;
    peakKn: number | null | undefined;
    alarmCount?: number;
  };
}

interface Segment {
  bytes: Uint8Array;
  /** Undefined unless the segment ends in a valid measurement. */
  rateHz: number | undefined;
}

/** Runs raw cell bytes through the app's runtime, as if a Bluetooth cell sent each frame at its own rate. */
export async function replayCapture(
  capture: Uint8Array,
  { logRateHz, alarmAboveKn }: ReplayOptions,
): Promise<ReplayResult> {
  const clock = new VirtualClock();
  const services = createFakeServices(clock);
  const { alarms, bleLink, devices, logs, recorder, settings } =
    createRuntime(services);
  const { cell } = services.bluetooth.addCell(DEVICE.id);
  cell.isManual = true;
  settings.updateSettings({ sampleRateHz: logRateHz });
  devices.connect(DEVICE);
  await flushMicrotasks();

  // A log starts only on a live device. This copy of the first frame is neither logged nor counted.
  cell.sendBytes(findFirstFrame(capture));
  if (alarmAboveKn !== undefined) {
    alarms.addRule(DEVICE.id, { threshold: alarmAboveKn });
  }
  await recorder.start([DEVICE.id]);

  let frameCount = 0;
  let settledAtMs = 0;
  devices.samples.subscribe(() => frameCount++);
  for (const { bytes, rateHz } of splitCapture(capture)) {
    if (rateHz !== undefined && frameCount > 0) {
      clock.advance(1000 / rateHz);
    }
    cell.sendBytes(bytes);
    if (clock.getMonotonicMs() - settledAtMs >= SETTLE_INTERVAL_MS) {
      settledAtMs = clock.getMonotonicMs();
      await flushMicrotasks();
    }
  }
  await recorder.stopAll();
  const peakKn = devices.getLiveValue(DEVICE.id)?.peak;
  // Rejects a last frame that the capture cut off.
  devices.disconnect(DEVICE.id);

  const [session] = logs.store.getState().sessions;
  if (session?.state !== 'stopped') {
    throw new Error(`the log failed: ${session?.failureReason}`);
  }
  const { fileSystem } = services;
  return {
    csv: fileSystem.getContent(
      `${fileSystem.dataDirectory}/${session.filePath}`,
    ),
    summary: {
      frameCount,
      rejectedFrameCount: bleLink.getRejectedFrameCount(DEVICE.id),
      peakKn,
      ...(alarmAboveKn !== undefined && {
        alarmCount: alarms.store.getState().triggerCounts[DEVICE.id] ?? 0,
      }),
    },
  };
}

function findFirstFrame(capture: Uint8Array): Uint8Array {
  for (const { bytes, rateHz } of splitCapture(capture)) {
    if (rateHz !== undefined) {
      return bytes.subarray(-FRAME_LENGTH);
    }
  }
  throw new Error(`no valid LineScale 3 frame in ${capture.length} bytes`);
}

/** Cuts after each terminator. Its decoder only reads the rates ahead of the runtime's. */
function* splitCapture(capture: Uint8Array): Generator<Segment> {
  const decoder = new FrameDecoder(DEVICE.id);
  let start = 0;
  while (start < capture.length) {
    const terminatorIndex = capture.indexOf(TERMINATOR, start);
    const end = terminatorIndex === -1 ? capture.length : terminatorIndex + 1;
    const bytes = capture.subarray(start, end);
    yield { bytes, rateHz: decoder.decodeChunk(bytes).at(0)?.nominalRateHz };
    start = end;
  }
}
