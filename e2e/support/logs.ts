import type { Page } from '@playwright/test';
import type { Slot } from '../../src/types/device';
import type { LogEvent, LogSession } from '../../src/types/log';

interface DeviceSource {
  name: string;
  slot: Slot;
  /** `ratio` runs from 0 to 1 over the log. Null is a gap. */
  getForceKn(ratio: number): number | null;
  alarmKn?: number;
  isSimulated?: boolean;
}

interface LogSource {
  name: string;
  startedAt: number;
  durationMs: number;
  devices: DeviceSource[];
  events?: LogEvent[];
  overrides?: Partial<LogSession>;
}

export const SAMPLE_INTERVAL_MS = 25;

function createCsv({ startedAt, durationMs, devices }: LogSource) {
  const lines = ['timestamp_iso,device,force_kN'];
  const namesInGap = new Set<string>();
  for (let ms = 0; ms < durationMs; ms += SAMPLE_INTERVAL_MS) {
    const timestamp = new Date(startedAt + ms).toISOString();
    for (const { name, getForceKn } of devices) {
      const forceKn = getForceKn(ms / durationMs);
      if (forceKn !== null) {
        namesInGap.delete(name);
        lines.push(`${timestamp},${name},${forceKn.toFixed(4)}`);
      } else if (!namesInGap.has(name)) {
        namesInGap.add(name);
        lines.push(`${timestamp},${name},`);
      }
    }
  }
  return `${lines.join('\n')}\n`;
}

/** Stores a stopped 40 Hz log as its CSV and events, and waits for the app to summarize it. A device's id is its name. */
export async function storeLog(page: Page, source: LogSource) {
  const { name, startedAt, durationMs, devices, events = [] } = source;
  const id = `log-${startedAt}`;
  const csv = createCsv(source);
  const session: LogSession = {
    id,
    name,
    description: '',
    state: 'stopped',
    failureReason: null,
    startedAt,
    endedAt: startedAt + durationMs,
    devices: devices.map(device => ({
      id: device.name,
      name: device.name,
      csvLabel: device.name,
      slot: device.slot,
      transport: device.isSimulated ? 'sim' : 'ble',
      tareKn: 0,
      thresholds:
        device.alarmKn === undefined
          ? []
          : [{ direction: 'above', thresholdKn: device.alarmKn }],
      isDecimated: false,
    })),
    sampleRateHz: 1000 / SAMPLE_INTERVAL_MS,
    filePath: `logs/${id}.csv`,
    sampleCount: 0,
    peakKn: null,
    peakSlot: null,
    byteLength: csv.length,
    diskByteLength: csv.length,
    sparkline: null,
    ...source.overrides,
  };
  const files = {
    [session.filePath]: csv,
    [`log-events/${id}.v1.jsonl`]: events
      .map(event => `${JSON.stringify(event)}\n`)
      .join(''),
  };
  await page.evaluate(
    async log => {
      const { runtime, services } = window.tautline;
      for (const [relativePath, bytes] of Object.entries(log.files)) {
        const path = `${services.fileSystem.dataDirectory}/${relativePath}`;
        await services.fileSystem.createDirectory(path.replace(/\/[^/]+$/, ''));
        await services.fileSystem.appendBytes(path, bytes);
      }
      runtime.logs.addSession(log.session);
    },
    { session, files },
  );
  await page.waitForFunction(
    sessionId => window.tautline.runtime.logs.getSession(sessionId)?.sparkline,
    id,
  );
  return id;
}
