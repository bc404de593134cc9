import { saveSum } from '../../support/calculations';
import { startSteadySimulators } from '../../support/cells';
import { restartRuntime } from '../../support/createTestRuntime';
import {
  connectRecorder,
  getSenderEndpoint,
  startReceiver,
  startSender,
} from '../../support/repeater';

let sender, receiver, clock;

beforeEach(async () => {
  sender = await startSender();
  clock = sender.clock;
  startSteadySimulators(sender, 1, 2, 3, 4);
  saveSum(sender);
  receiver = await startReceiver(sender);
});

const getFirstDevice = () => receiver.getState().devices[0];
const getSenderValue = () =>
  sender.runtime.devices.liveStore.getState().values['sim-1'];
const dropSignal = () =>
  sender.runtime.simLink.updateParameters('sim-1', { isSignalDropped: true });

describe('values', () => {
  test('shows the devices and calculations without using a local slot', () => {
    expect(receiver.getState()).toMatchObject({
      status: 'connected',
      devices: [1, 2, 3, 4].map(slot => ({
        device: { slot, transport: 'sim', state: 'connected' },
        value: { freshness: 'live', lastValue: slot, peak: slot },
      })),
      calculations: [{ name: 'Total', netKn: 3, isSimulated: true }],
    });
    expect(receiver.runtime.devices.listDevices()).toEqual([]);
  });

  test('keeps every value live with the most calculations', () => {
    for (let index = 1; index < 12; index++) {
      saveSum(sender);
    }
    clock.advance(1000);
    for (let step = 0; step < 30; step++) {
      clock.advance(100);
      const { devices, calculations } = receiver.getState();
      expect(devices.map(({ value }) => value.freshness)).toEqual(
        Array(4).fill('live'),
      );
      expect(calculations.map(({ netKn }) => netKn)).toEqual(Array(12).fill(3));
    }
  });

  test('a value goes stale and lost together with the sender', () => {
    const seenFreshness = new Set();
    dropSignal();
    for (let step = 0; step < 40; step++) {
      clock.advance(100);
      const { freshness } = getSenderValue();
      expect(getFirstDevice().value.freshness).toBe(freshness);
      expect(receiver.getState().calculations[0].netKn).toBe(
        freshness === 'live' ? 3 : null,
      );
      seenFreshness.add(freshness);
    }
    expect([...seenFreshness]).toEqual(['live', 'stale', 'none']);
  });

  test('a value that is lost when the receiver joins never looks live', async () => {
    dropSignal();
    clock.advance(10_000);
    const lateReceiver = await startReceiver(sender);
    expect(lateReceiver.getState().devices[0].value).toMatchObject({
      freshness: 'none',
      ageMs: getSenderValue().ageMs,
    });
  });

  test('times values out on its own clock when messages stop', () => {
    sender.services.tcp.setOnline(false);
    clock.advance(1100);
    expect(getFirstDevice().value.freshness).toBe('stale');
    expect(receiver.getState().calculations[0].netKn).toBeNull();
    clock.advance(2000);
    expect(getFirstDevice().device.state).toBe('lost');
  });

  test('a message that waited in the network keeps its age', () => {
    const [socket] = receiver.services.tcp.listSockets();
    socket.pauseReading();
    clock.advance(500);
    sender.services.tcp.setOnline(false);
    clock.advance(1500);
    socket.resumeReading();
    clock.advance(100);
    expect(getFirstDevice().value.freshness).toBe('stale');
  });

  test('keeps values live when the network delivers in batches', () => {
    receiver.services.tcp.batchReads(clock, 300);
    clock.advance(5000);
    expect(
      receiver.getState().devices.map(({ value }) => value.freshness),
    ).toEqual(Array(4).fill('live'));
  });

  test('a removed device disappears', () => {
    sender.runtime.devices.disconnect('sim-4');
    clock.advance(200);
    expect(receiver.getState().devices).toHaveLength(3);
  });

  test('a device removed during a dropout disappears', async () => {
    sender.runtime.repeater.stop();
    sender.runtime.devices.disconnect('sim-4');
    await startSender(sender);
    await clock.advanceAsync(2000);
    expect(receiver.getState().devices).toHaveLength(3);
  });

  test('a deleted calculation disappears', () => {
    const { calculations } = sender.runtime;
    calculations.deleteCalculation(calculations.listCalculations()[0].id);
    clock.advance(200);
    expect(receiver.getState().calculations).toEqual([]);
  });
});

describe('connection', () => {
  test('reports and alerts "Sender unreachable" after 5 s of silence', async () => {
    sender.services.tcp.setOnline(false);
    await clock.advanceAsync(4950);
    expect(receiver.getState().status).toBe('connected');
    await clock.advanceAsync(50);
    expect(receiver.getState().status).toBe('unreachable');
    expect(receiver.listAlerts()).toMatchObject([
      { kind: 'fault', message: { title: 'Sender unreachable' } },
    ]);
  });

  test('reconnects by itself', async () => {
    sender.services.tcp.setOnline(false);
    await clock.advanceAsync(32_000);
    sender.services.tcp.setOnline(true);
    await clock.advanceAsync(1000);
    expect(getFirstDevice().value.freshness).toBe('live');
    expect(receiver.listAlerts()).toMatchObject([{ status: 'ended' }]);
  });

  test('stays connected to a sender without devices', async () => {
    const idleReceiver = await startReceiver(await startSender());
    await idleReceiver.clock.advanceAsync(20_000);
    expect(idleReceiver.getState()).toMatchObject({
      status: 'connected',
      isSenderEmpty: true,
    });
    expect(idleReceiver.listAlerts()).toEqual([]);
  });

  test('a fifth receiver reports a full sender until another leaves', async () => {
    for (let index = 0; index < 3; index++) {
      await connectRecorder(sender);
    }
    const fifth = await startReceiver(sender);
    await clock.advanceAsync(10_000);
    expect(fifth.getState().status).toBe('full');
    receiver.runtime.repeater.stop();
    await clock.advanceAsync(1500);
    expect(fifth.getState().status).toBe('connected');
  });

  test('a removed receiver alerts and does not come back by itself', async () => {
    const { sender: repeaterSender } = sender.runtime.repeater;
    repeaterSender.removeClient(repeaterSender.store.getState().clients[0].id);
    await clock.advanceAsync(20_000);
    expect(repeaterSender.store.getState().clients).toEqual([]);
    expect(receiver.listAlerts()).toMatchObject([
      { message: { title: 'Removed by the sender' } },
    ]);
  });

  test('stopping clears the values and the connection alert', async () => {
    sender.services.tcp.setOnline(false);
    await clock.advanceAsync(6000);
    receiver.runtime.repeater.stop();
    await clock.advanceAsync(6000);
    expect(receiver.getState()).toMatchObject({ status: 'off', devices: [] });
    expect(receiver.listAlerts()).toEqual([]);
  });

  test('remembers the address', async () => {
    const { runtime } = await restartRuntime(receiver);
    expect(
      runtime.repeater.store.getState().preferences.receiverEndpoint,
    ).toEqual(getSenderEndpoint(sender));
  });
});
