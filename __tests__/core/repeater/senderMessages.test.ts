import { Buffer } from 'buffer';
import { MASK_KEY } from '../../../dev/fakes/FakeWebSocketClient';
import {
  encodeFrame,
  OPCODES,
} from '../../../src/core/repeater/webSocket/frames';
import { saveSum } from '../../support/calculations';
import {
  connectFakeCell,
  sendForce,
  startSteadySimulators,
} from '../../support/cells';
import { connectRecorder, startSender } from '../../support/repeater';

const getSenderState = ({ runtime }) =>
  runtime.repeater.sender.store.getState();

describe('messages', () => {
  async function recordStream(...forcesKn) {
    const phone = await startSender();
    if (forcesKn.length > 0) {
      startSteadySimulators(phone, ...forcesKn);
    }
    const client = await connectRecorder(phone);
    phone.clock.advance(1000);
    return { ...phone, ...client };
  }

  test('sends hello first, also to a client that joins a running stream', async () => {
    const stream = await recordStream(1, 2);
    const { messages } = await connectRecorder(stream);
    stream.clock.advance(200);
    expect(messages[0]).toEqual({ type: 'hello', receivedAtMs: 1150 });
  });

  test('a frame has the net force in kN and the state of its device', async () => {
    const { runtime, clock, messages } = await recordStream(2);
    runtime.settings.updateSettings({ unit: 'lbf' });
    runtime.devices.tare('sim-1');
    runtime.simLink.updateParameters('sim-1', { baseKn: 5 });
    clock.advance(1000);
    const frame = messages.at(-1);
    expect(frame).toMatchObject({
      type: 'frame',
      deviceId: 'sim-1',
      force: 3,
      battery: 100,
      flags: 0,
      name: runtime.devices.getDevice('sim-1').name,
      slot: 1,
      peak: 3,
      state: 'connected',
      alarm: 'none',
      triggerCount: 0,
      simulated: true,
    });
    expect(clock.getWallTimeMs() - frame.t).toBeLessThan(200);
  });

  test('alternates between four devices', async () => {
    const { clock, messages } = await recordStream(1, 2, 3, 4);
    messages.length = 0;
    clock.advance(1000);
    const slots = messages.map(message => message.slot);
    expect(slots.toSorted().join('')).toBe('11111222223333344444');
  });

  test('sends at most 20 messages in any second, also when ticks arrive in a burst', async () => {
    const { runtime, clock, messages } = await recordStream(1, 2, 3, 4);
    for (let step = 0; step < 300; step++) {
      clock.advance(10);
      runtime.devices.rename('sim-1', `Leg ${step}`);
      runtime.scheduler.runTick();
    }
    const windowsMs = messages
      .slice(20)
      .map((last, index) => last.receivedAtMs - messages[index].receivedAtMs);
    expect(Math.min(...windowsMs)).toBe(1000);
  });

  test('sends an alarm ahead of the devices whose turn it is', async () => {
    const stream = await recordStream(1, 2, 3);
    const { runtime, clock, messages } = stream;
    const cell = await connectFakeCell(stream, { forceKn: 1 });
    runtime.alarms.addRule(cell.id, { threshold: 3 });
    clock.advance(1000);
    while (messages.at(-1).deviceId !== cell.id) {
      clock.advance(50);
    }
    sendForce(cell, 4);
    clock.advance(50);
    expect(messages.at(-1)).toMatchObject({
      deviceId: cell.id,
      alarm: 'triggered',
      triggerCount: 1,
    });
  });

  test('keeps sending the others while one alarm flaps', async () => {
    const stream = await recordStream(1, 2, 3);
    const cell = await connectFakeCell(stream, { isManual: true });
    stream.runtime.alarms.addRule(cell.id, { threshold: 3 });
    stream.clock.advance(500);
    stream.messages.length = 0;
    for (let step = 0; step < 20; step++) {
      cell.sendForces([4, 1]);
      stream.clock.advance(50);
    }
    const frames = stream.messages.filter(({ slot }) => slot === 1);
    expect(frames.length).toBeGreaterThanOrEqual(2);
  });

  test('sends a heartbeat each idle second', async () => {
    const { clock, messages } = await recordStream();
    messages.length = 0;
    clock.advance(3000);
    expect(messages.map(({ type }) => type)).toEqual(
      Array(3).fill('heartbeat'),
    );
  });

  test('sends no frame for a device that is not live', async () => {
    const { runtime, clock, messages } = await recordStream(2);
    runtime.simLink.updateParameters('sim-1', { isSignalDropped: true });
    clock.advance(1000);
    messages.length = 0;
    clock.advance(3000);
    expect(new Set(messages.map(({ type }) => type))).not.toContain('frame');
    expect(messages.at(-1)).toMatchObject({ type: 'status', state: 'lost' });
  });

  test('shares only calculations that are pinned or have an alarm', async () => {
    const stream = await recordStream(1, 2);
    saveSum(stream, { name: 'Pinned' });
    saveSum(stream, { name: 'Private', isPinned: false });
    const id = saveSum(stream, { name: 'Watched', isPinned: false });
    stream.runtime.alarms.addRule(id, { threshold: 10 });
    stream.clock.advance(1000);
    expect(
      stream.messages.findLast(({ type }) => type === 'calculations'),
    ).toMatchObject({
      calculations: [
        { name: 'Pinned', force: 3 },
        { name: 'Watched', alarm: 'armed' },
      ],
    });
  });

  test('a stalled client is dropped and delays no other', async () => {
    const stream = await recordStream(1, 2, 3, 4);
    const stalled = await connectRecorder(stream);
    stalled.socket.pauseReading();
    stream.messages.length = 0;
    stream.clock.advance(6000);
    expect(stream.messages).toHaveLength(120);
    expect(getSenderState(stream).clients).toHaveLength(1);
  });

  test('nothing that a client sends changes its state', async () => {
    const { runtime, clock, socket } = await recordStream(4);
    runtime.alarms.addRule('sim-1', { threshold: 3 });
    clock.advance(100);
    const getStates = () =>
      [runtime.devices, runtime.alarms, runtime.repeater].map(({ store }) =>
        store.getState(),
      );
    const statesBefore = getStates();
    for (const type of ['acknowledge', 'tare', 'stop', 'frame']) {
      const text = JSON.stringify({ type, deviceId: 'sim-1', force: 0 });
      socket.write(encodeFrame(OPCODES.text, Buffer.from(text), MASK_KEY));
    }
    clock.advance(1000);
    expect(getStates()).toEqual(statesBefore);
  });
});
