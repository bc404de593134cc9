import { encodeAscii } from '../../../dev/fakes/encodeFrame';
import { FakeBluetoothCentral } from '../../../dev/fakes/FakeBluetoothCentral';
import { flushMicrotasks, VirtualClock } from '../../../dev/fakes/VirtualClock';
import { collectSamples, connectFakeCell } from '../../support/cells';
import { createBleHarness, IDENTITY } from '../../support/createBleHarness';
import { restartRuntime } from '../../support/createTestRuntime';

describe('handshake', () => {
  test('starts the stream, then sets the rate once', async () => {
    const context = createBleHarness();
    const cell = await connectFakeCell(context);
    await context.clock.advanceAsync(10_000);
    expect(cell.receivedCommands).toEqual(['A', 'F']);
  });

  test('repeats the start command every 1.5 s, and is not connected before a frame', async () => {
    const { runtime, clock, bluetooth, getDeviceState } = createBleHarness();
    const { cell } = bluetooth.addCell(IDENTITY.id);
    cell.isMenuOpen = true;
    runtime.devices.connect(IDENTITY);
    await clock.advanceAsync(3100);
    expect(cell.receivedCommands).toEqual(['A', 'A', 'A']);
    expect(getDeviceState()).toBe('connecting');
  });

  test('restores 40 Hz when the rate is changed on the cell', async () => {
    const context = createBleHarness();
    const cell = await connectFakeCell(context);
    cell.rateHz = 10;
    await context.clock.advanceAsync(2000);
    expect(cell.rateHz).toBe(40);
  });

  test('stops the stream before a manual disconnect', async () => {
    const context = createBleHarness();
    const cell = await connectFakeCell(context);
    context.runtime.devices.disconnect(cell.id);
    await flushMicrotasks();
    expect(cell.receivedCommands.at(-1)).toBe('E');
    expect(context.bluetooth.peripherals.get(cell.id).isConnected()).toBe(
      false,
    );
  });

  test('a corrupt frame is counted and reaches no peak', async () => {
    const context = createBleHarness();
    const cell = await connectFakeCell(context, { forceKn: 1 });
    cell.sendBytes(encodeAscii('R099.00N000.00RNF00\r'));
    expect(context.runtime.devices.getLiveValue(cell.id).peak).toBe(1);
    expect(context.runtime.bleLink.getRejectedFrameCount(cell.id)).toBe(1);
  });
});

describe.each(['android', 'ios'])('recovery on %s', platform => {
  test('reconnects a cell that returns to range', async () => {
    const context = createBleHarness(platform);
    const cell = await connectFakeCell(context);
    context.bluetooth.setInRange(cell.id, false);
    await context.clock.advanceAsync(30_000);
    expect(context.getDeviceState()).toBe('lost');
    context.bluetooth.setInRange(cell.id, true);
    await context.clock.advanceAsync(5100);
    expect(context.getDeviceState()).toBe('connected');
  });

  test('reconnects as soon as Bluetooth is on again', async () => {
    const context = createBleHarness(platform);
    await connectFakeCell(context);
    context.bluetooth.setState('off');
    await context.clock.advanceAsync(4000);
    context.bluetooth.setState('on');
    await context.clock.advanceAsync(100);
    expect(context.getDeviceState()).toBe('connected');
  });

  test('reports a silent cell, and resumes when its menu closes', async () => {
    const context = createBleHarness(platform);
    const cell = await connectFakeCell(context);
    cell.isMenuOpen = true;
    await context.clock.advanceAsync(4000);
    expect(context.runtime.devices.getLiveValue(cell.id).isSilent).toBe(true);
    cell.isMenuOpen = false;
    await context.clock.advanceAsync(100);
    expect(context.getDeviceState()).toBe('connected');
  });

  test('reopens a connection whose notifications have stopped', async () => {
    const context = createBleHarness(platform);
    const cell = await connectFakeCell(context);
    cell.attachClient(() => {});
    await context.clock.advanceAsync(8200);
    expect(context.getDeviceState()).toBe('connected');
    expect(context.bluetooth.peripherals.get(cell.id).attemptCount).toBe(2);
  });

  test('a connect right after a disconnect waits for the old connection', async () => {
    const context = createBleHarness(platform);
    await connectFakeCell(context);
    context.runtime.devices.disconnect(IDENTITY.id);
    context.runtime.devices.connect(IDENTITY);
    await context.clock.advanceAsync(100);
    expect(context.getDeviceState()).toBe('connected');
  });

  test('a manual disconnect cancels a pending attempt', async () => {
    const context = createBleHarness(platform);
    const cell = await connectFakeCell(context);
    context.bluetooth.setInRange(cell.id, false);
    await context.clock.advanceAsync(4000);
    context.runtime.devices.disconnect(cell.id);
    await flushMicrotasks();
    context.bluetooth.setInRange(cell.id, true);
    await context.clock.advanceAsync(20_000);
    expect(context.bluetooth.peripherals.get(cell.id).isConnected()).toBe(
      false,
    );
  });

  test('reconnects at launch', async () => {
    const context = createBleHarness(platform);
    await connectFakeCell(context);
    const clock = new VirtualClock();
    const bluetooth = new FakeBluetoothCentral(clock, platform);
    bluetooth.addCell(IDENTITY.id);
    const { runtime } = await restartRuntime(context, { clock, bluetooth });
    await clock.advanceAsync(100);
    expect(runtime.devices.getDevice(IDENTITY.id).state).toBe('connected');
  });
});

test('on iOS a disconnect leaves an attempt pending before any tick', async () => {
  const context = createBleHarness('ios');
  const cell = await connectFakeCell(context);
  context.bluetooth.setInRange(cell.id, false);
  expect(
    context.bluetooth.peripherals.get(cell.id).getAttemptStartMs(),
  ).not.toBeNull();
});

test('on Android a retry that falls due during an attempt follows its timeout at once', async () => {
  const { runtime, clock, bluetooth } = createBleHarness();
  const peripheral = bluetooth.addCell(IDENTITY.id);
  peripheral.isInRange = false;
  runtime.devices.connect(IDENTITY);
  await clock.advanceAsync(11_000);
  expect(peripheral.attemptCount).toBe(3);
});

test('only a disconnect that the user did not ask for is reported', async () => {
  const context = createBleHarness();
  const [first, second] = [
    await connectFakeCell(context),
    await connectFakeCell(context),
  ];
  const listener = jest.fn();
  context.runtime.bleLink.unexpectedDisconnects.subscribe(listener);
  context.runtime.devices.disconnect(first.id);
  context.bluetooth.setInRange(second.id, false);
  await flushMicrotasks();
  expect(listener.mock.calls).toEqual([[second.id]]);
});

test('turning Bluetooth off reports each disconnect once', async () => {
  const context = createBleHarness();
  const cell = await connectFakeCell(context);
  const listener = jest.fn();
  context.runtime.bleLink.unexpectedDisconnects.subscribe(listener);
  context.bluetooth.setState('off');
  await flushMicrotasks();
  expect(listener.mock.calls).toEqual([[cell.id]]);
});

test('bytes from a replaced connection are ignored', async () => {
  const context = createBleHarness();
  const connect = jest.spyOn(context.bluetooth, 'connect');
  await connectFakeCell(context, { isManual: true });
  context.runtime.devices.disconnect(IDENTITY.id);
  context.runtime.devices.connect(IDENTITY);
  await flushMicrotasks();
  const samples = collectSamples(context);
  const [, , replacedListener] = connect.mock.calls[0];
  replacedListener.onBytes(encodeAscii('R000.63Z-32.84RNS10\r'));
  expect(samples).toEqual([]);
});
