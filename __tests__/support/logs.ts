import Papa from 'papaparse';
import { flushMicrotasks } from '../../dev/fakes/VirtualClock';
import { ChunkEncoder } from '../../src/core/logs/ChunkEncoder';
import {
  createLogDirectories,
  getLogPaths,
} from '../../src/core/logs/logPaths';
import { createSession } from '../../src/core/logs/sessions';
import { appendSummaryRecords } from '../../src/core/logs/SummaryBuilder';
import type { Slot } from '../../src/types/device';
import type { PaidOption } from '../../src/types/entitlement';
import type { StartLogOptions } from '../../src/types/log';
import { startSteadySimulators } from './cells';
import {
  createTestRuntime,
  grantOptions,
  type TestRuntime,
} from './createTestRuntime';

/** The wall time at which a VirtualClock starts. */
export const START_MS = Date.UTC(2027, 0, 10, 14);

type StoredRow = readonly [number, number, number?];

interface CsvRow {
  t: number;
  device: string;
  /** Null for a gap marker. */
  forceKn: number | null;
}

/** Lets the file work that follows the end of a log, or a launch, finish. */
export async function settleFileWork() {
  for (let round = 0; round < 30; round++) {
    await flushMicrotasks();
  }
}

/** A runtime with three steady simulators at 1, 2 and 3 kN. */
export async function createRecorderHarness(...options: PaidOption[]) {
  const app = createTestRuntime();
  await grantOptions(app, ...options);
  const ids = startSteadySimulators(app, 1, 2, 3);
  const listSessions = () => app.runtime.logs.store.getState().sessions;
  return { app, ids, listSessions, ...app.runtime };
}

/** Returns the session id, and throws when the start is refused. */
export async function startLog(
  { runtime }: TestRuntime,
  deviceIds: readonly string[],
  options?: StartLogOptions,
) {
  const result = await runtime.recorder.start(deviceIds, options);
  if (result.status !== 'started') {
    throw new Error(`The log did not start: ${result.status}`);
  }
  return result.sessionId;
}

/** Returns the ended session, with its sparkline. */
export async function stopLog({ runtime }: TestRuntime, sessionId: string) {
  await runtime.recorder.stop(sessionId);
  await settleFileWork();
  return runtime.logs.getSession(sessionId)!;
}

export function getPaths({ services }: TestRuntime, sessionId: string) {
  return getLogPaths(services.fileSystem, sessionId);
}

export function readCsvText(testRuntime: TestRuntime, sessionId: string) {
  const { csv } = getPaths(testRuntime, sessionId);
  return decodeUtf8(testRuntime.services.fileSystem.getContent(csv));
}

export function decodeUtf8(bytes: string) {
  return Buffer.from(bytes, 'latin1').toString('utf8');
}

/** Parses with a library, so that it shares no code with the app. */
export function parseCsv(text: string): CsvRow[] {
  const { data } = Papa.parse<Record<string, string>>(text, {
    header: true,
    delimiter: ',',
    newline: '\n',
    skipEmptyLines: true,
  });
  return data.map(row => ({
    t: Date.parse(row.timestamp_iso),
    device: row.device,
    forceKn: row.force_kN === '' ? null : Number(row.force_kN),
  }));
}

export function readCsvRows(testRuntime: TestRuntime, sessionId: string) {
  return parseCsv(readCsvText(testRuntime, sessionId));
}

/**
 * Stores a stopped log that starts at START_MS, with the recorder's encoder but
 * without its clock. A row is `[offsetMs, forceKn, deviceIndex]`, and NaN is a
 * gap marker. The devices' ids and names are A, B and so on.
 */
export async function storeLog(
  testRuntime: TestRuntime,
  rows: readonly StoredRow[],
  { deviceCount = 1, id = 'stored' } = {},
) {
  const { fileSystem } = testRuntime.services;
  const labels = ['A', 'B', 'C', 'D'].slice(0, deviceCount);
  const encoder = new ChunkEncoder(labels);
  rows.forEach(([offsetMs, forceKn, deviceIndex = 0]) =>
    encoder.addRow(deviceIndex, START_MS + offsetMs, forceKn),
  );
  const { csvBytes, summaryRecords, totals } = encoder.takeChunk();
  const paths = getPaths(testRuntime, id);
  await createLogDirectories(fileSystem, paths);
  await fileSystem.appendBytes(paths.csv, csvBytes);
  await appendSummaryRecords(fileSystem, paths, summaryRecords);
  const devices = labels.map((label, index) => ({
    id: label,
    name: label,
    csvLabel: label,
    slot: (index + 1) as Slot,
    transport: 'ble' as const,
    tareKn: 0,
    thresholds: [],
    isDecimated: false,
  }));
  const name = 'Stored log';
  testRuntime.runtime.logs.addSession({
    ...createSession({
      id,
      name,
      startedAt: START_MS,
      devices,
      sampleRateHz: 40,
    }),
    state: 'stopped',
    endedAt: totals.rowsEndMs ?? START_MS,
    sampleCount: totals.sampleCount,
    peakKn: totals.peakKn,
    byteLength: totals.byteLength,
    sparkline: [],
  });
  return id;
}

/** A new runtime with one stored log of one device. */
export async function createStoredLog(rows: readonly StoredRow[]) {
  const app = createTestRuntime();
  const id = await storeLog(app, rows);
  const { fileSystem } = app.services;
  const openLog = () => app.runtime.analysis.openLog(id);
  return { app, id, fileSystem, paths: getPaths(app, id), openLog };
}

export async function openRows(rows: readonly StoredRow[]) {
  return (await createStoredLog(rows)).openLog();
}

/** Rows of one device at 10 Hz. */
export function createRows(
  durationMs: number,
  getForceKn: (offsetMs: number) => number,
) {
  return Array.from({ length: durationMs / 100 }, (_, index) => {
    const offsetMs = index * 100;
    return [offsetMs, getForceKn(offsetMs)] as const;
  });
}

export function getRange(startOffsetMs: number, endOffsetMs: number) {
  return { startMs: START_MS + startOffsetMs, endMs: START_MS + endOffsetMs };
}
