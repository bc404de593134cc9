import type { CellRateHz } from '../../dev/fakes/encodeFrame';
import { FakeLineScale } from '../../dev/fakes/FakeLineScale';
import { flushMicrotasks } from '../../dev/fakes/VirtualClock';
import type { Sample } from '../../src/types/reading';
import { SIMULATOR_IDS } from '../../src/types/simulation';
import type { TestRuntime } from './createTestRuntime';

export const WIFI_CELL_PORT = 8899;

export type TestCell = FakeLineScale & { id: string };

interface CellOptions {
  /** Defaults to `cell-1`, `cell-2` and so on. */
  id?: string;
  name?: string;
  forceKn?: number;
  /** A manual cell sends only the frames that the test sends. Otherwise it streams `forceKn` as the clock advances. */
  isManual?: boolean;
}

/**
 * Connects a fake cell through the real Bluetooth driver. It sends one frame, so
 * the device is `connected`. The clock does not move. To drop its signal, call
 * `services.bluetooth.setInRange(cell.id, false)`.
 */
export async function connectFakeCell(
  { runtime, services }: TestRuntime,
  {
    id = `cell-${services.bluetooth.peripherals.size + 1}`,
    name = 'LineScale 3',
    forceKn = 0,
    isManual = false,
  }: CellOptions = {},
): Promise<TestCell> {
  const { cell } = services.bluetooth.addCell(id);
  cell.isManual = isManual;
  runtime.devices.connect({ id, name, transport: 'ble' });
  await flushMicrotasks();
  sendForce(cell, forceKn);
  return Object.assign(cell, { id });
}

/** Like `connectFakeCell`, over the in-memory network at 640 Hz. `host.setOnline(false)` drops its signal. */
export async function connectFakeWifiCell(
  { runtime, services, clock }: TestRuntime,
  { forceKn = 0, isManual = false }: Omit<CellOptions, 'id' | 'name'> = {},
) {
  const cellCount = runtime.wifiLink.store.getState().cells.length;
  const host = services.tcp.createHost(`192.0.2.${50 + cellCount}`);
  const cell = new FakeLineScale(clock);
  cell.isManual = isManual;
  await host.listen(WIFI_CELL_PORT, socket => cell.acceptSocket(socket));
  const identity = runtime.wifiLink.addCell(host.address, WIFI_CELL_PORT);
  runtime.devices.connect(identity);
  await flushMicrotasks();
  sendForce(cell, forceKn);
  return Object.assign(cell, { id: identity.id, host });
}

/** Sends one frame now. A streaming cell then holds that force. */
export function sendForce(cell: FakeLineScale, forceKn: number) {
  cell.forceKn = forceKn;
  cell.sendForces([forceKn]);
}

/**
 * Sends one frame per force, and advances the clock by the duration of each
 * batch before it arrives. No promise settles in between.
 */
export function sendForces(
  { clock }: TestRuntime,
  cell: FakeLineScale,
  forcesKn: readonly number[],
  { rateHz = cell.rateHz, batchSize = 1 }: BatchOptions = {},
) {
  const { isManual } = cell;
  cell.isManual = true;
  for (let index = 0; index < forcesKn.length; index += batchSize) {
    const batch = forcesKn.slice(index, index + batchSize);
    clock.advance((batch.length * 1000) / rateHz);
    cell.forceKn = batch[batch.length - 1];
    cell.sendForces(batch, rateHz);
  }
  cell.isManual = isManual;
}

interface BatchOptions {
  rateHz?: CellRateHz;
  batchSize?: number;
}

/** Starts one noiseless simulator per force, and advances 100 ms to their first sample. Returns their ids. */
export function startSteadySimulators(
  { runtime, clock }: TestRuntime,
  ...forcesKn: number[]
) {
  const ids = SIMULATOR_IDS.slice(0, forcesKn.length);
  ids.forEach((id, index) => {
    runtime.simLink.applyPreset(id, 'steady');
    runtime.simLink.updateParameters(id, { baseKn: forcesKn[index] });
  });
  runtime.settings.updateSettings({
    simulationOn: true,
    simDevices: ids.length,
  });
  clock.advance(100);
  return ids;
}

/** Collects the samples of every device from now on. */
export function collectSamples({ runtime }: TestRuntime) {
  const samples: Sample[] = [];
  runtime.devices.samples.subscribe(sample => samples.push(sample));
  return samples;
}
