import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import {
  collectSamples,
  connectFakeWifiCell,
  WIFI_CELL_PORT,
} from '../../support/cells';
import {
  createTestRuntime,
  grantOptions,
  restartRuntime,
} from '../../support/createTestRuntime';

const getDeviceState = ({ runtime }, cell) =>
  runtime.devices.getDevice(cell.id)?.state;

test('sets 640 Hz after the first frame', async () => {
  const context = createTestRuntime();
  const cell = await connectFakeWifiCell(context);
  const samples = collectSamples(context);
  await context.clock.advanceAsync(5000);
  expect(cell.receivedCommands).toEqual(['A', 'M']);
  expect(samples).toHaveLength(3200);
});

test('spreads a batch back from its arrival at the frame rate', async () => {
  const context = createTestRuntime();
  const cell = await connectFakeWifiCell(context, { isManual: true });
  const samples = collectSamples(context);
  context.clock.advance(100);
  cell.sendForces([1, 2, 3]);
  expect(samples.map(({ t }) => t)).toEqual([96.875, 98.4375, 100]);
});

test('keeps timestamps increasing when a batch arrives early', async () => {
  const context = createTestRuntime();
  const cell = await connectFakeWifiCell(context, { isManual: true });
  const samples = collectSamples(context);
  context.clock.advance(2);
  cell.sendForces([1, 2, 3, 4]);
  expect(samples.map(({ t }) => t)).toEqual([0.5, 1, 1.5, 2]);
});

test('reconnects after the bridge closes the connection', async () => {
  const context = createTestRuntime();
  const cell = await connectFakeWifiCell(context);
  cell.host.listSockets()[0].destroy();
  await context.clock.advanceAsync(3200);
  expect(getDeviceState(context, cell)).toBe('connected');
});

test('replaces a half-open connection', async () => {
  const context = createTestRuntime();
  const cell = await connectFakeWifiCell(context);
  cell.host.listSockets()[0].pauseReading();
  cell.attachClient(() => {});
  await context.clock.advanceAsync(7000);
  expect(getDeviceState(context, cell)).toBe('lost');
  await context.clock.advanceAsync(1200);
  expect(getDeviceState(context, cell)).toBe('connected');
});

test('replaces an unanswered attempt at each retry', async () => {
  const context = createTestRuntime();
  const connect = jest.spyOn(context.services.tcp, 'connect');
  context.runtime.devices.connect(
    context.runtime.wifiLink.addCell('192.0.2.99', WIFI_CELL_PORT),
  );
  await context.clock.advanceAsync(11_000);
  expect(connect).toHaveBeenCalledTimes(3);
  expect(context.services.tcp.listSockets()).toHaveLength(1);
});

test('a manual disconnect stops the stream and closes the socket', async () => {
  const context = createTestRuntime();
  const cell = await connectFakeWifiCell(context);
  context.runtime.devices.disconnect(cell.id);
  await flushMicrotasks();
  expect(cell.receivedCommands.at(-1)).toBe('E');
  expect(cell.host.listSockets()).toEqual([]);
});

test('stores each added cell once, and deletes a removed one', async () => {
  const context = createTestRuntime();
  const { wifiLink } = context.runtime;
  wifiLink.addCell('192.0.2.50', 23);
  wifiLink.addCell('192.0.2.50', 23);
  wifiLink.removeCell(wifiLink.addCell('192.0.2.51', 23).id);
  const { runtime } = await restartRuntime(context);
  expect(runtime.wifiLink.store.getState().cells).toMatchObject([
    { host: '192.0.2.50', port: 23 },
  ]);
});

test('a connect needs the WiFi option', async () => {
  const context = createTestRuntime();
  const identity = context.runtime.wifiLink.addCell('192.0.2.50', 23);
  expect(context.runtime.connectDevice(identity)).toBe('locked');
  await grantOptions(context, 'wifi');
  expect(context.runtime.connectDevice(identity)).toBe('connecting');
});

test('an automatic reconnect continues after the WiFi option ends', async () => {
  const context = createTestRuntime();
  await grantOptions(context, 'wifi');
  const cell = await connectFakeWifiCell(context);
  context.services.billing.revokeOption('wifi');
  cell.host.setOnline(false);
  await context.clock.advanceAsync(20_000);
  expect(getDeviceState(context, cell)).toBe('lost');
  cell.host.setOnline(true);
  await context.clock.advanceAsync(5200);
  expect(getDeviceState(context, cell)).toBe('connected');
});
