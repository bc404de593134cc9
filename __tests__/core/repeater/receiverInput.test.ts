import fc from 'fast-check';
import { MAX_MESSAGE_LENGTH } from '../../../src/core/repeater/receiver/parseMessage';
import { MAX_REMOTE_NAME_LENGTH } from '../../../src/types/repeaterProtocol';
import { createTestRuntime } from '../../support/createTestRuntime';

const FRAME = {
  type: 'frame',
  deviceId: 'd1',
  t: 1718000000000,
  force: 3.21,
  battery: 87,
  flags: 0,
};

/** A receiver whose sender is the test. `receive` returns the state 100 ms later. */
function createReceiver() {
  let listener;
  const connect = (_url, newListener) => {
    listener = newListener;
    return { close() {} };
  };
  const { runtime, clock } = createTestRuntime({ webSocket: { connect } });
  runtime.repeater.startReceiver({ host: '192.0.2.20', port: 8765 });
  const receive = (...messages) => {
    for (const message of messages) {
      listener.onText(
        typeof message === 'string' ? message : JSON.stringify(message),
      );
    }
    clock.advance(100);
    return runtime.repeater.receiver.store.getState();
  };
  return { receive, clock };
}

const createFrames = (...ids) => ids.map(deviceId => ({ ...FRAME, deviceId }));
const listIds = ({ devices }) => devices.map(({ device }) => device.id);

test('computes the peak of a sender that reports none', () => {
  const { devices } = createReceiver().receive({ ...FRAME, force: -7 }, FRAME);
  expect(devices[0].value).toMatchObject({ lastValue: 3.21, peak: 7 });
});

test('ignores unknown fields and types', () => {
  const state = createReceiver().receive(
    { type: 'weather', deviceId: 'd2' },
    { ...FRAME, temperature: 20 },
  );
  expect(listIds(state)).toEqual(['d1']);
});

test.each([
  ['broken JSON', '{"type":"frame"'],
  ['null', 'null'],
  ['a force as text', { ...FRAME, force: '3.21' }],
  ['a missing force', { ...FRAME, force: undefined }],
  ['an infinite force', JSON.stringify(FRAME).replace('3.21', '1e999')],
  ['a battery over 100', { ...FRAME, battery: 101 }],
  ['a fifth slot', { ...FRAME, slot: 5 }],
  ['a negative age', { ...FRAME, ageMs: -5000 }],
  ['a very long id', { ...FRAME, deviceId: 'x'.repeat(301) }],
  ['an oversized message', { ...FRAME, x: 'x'.repeat(MAX_MESSAGE_LENGTH) }],
])('ignores %s', (_name, message) => {
  expect(createReceiver().receive(message)).toMatchObject({
    status: 'connecting',
    devices: [],
  });
});

test('shows at most four devices', () => {
  const state = createReceiver().receive(...createFrames(...'abcdef'));
  expect(listIds(state)).toEqual([...'abcd']);
});

test('replaces a lost device with a new one', () => {
  const { receive, clock } = createReceiver();
  receive(...createFrames(...'abcd'));
  clock.advance(3000);
  expect(listIds(receive(...createFrames(...'acde')))).toEqual([...'aecd']);
});

test('cuts a long name to one bounded line', () => {
  const name = `North\nleg ${'x'.repeat(5000)}`;
  const { devices } = createReceiver().receive({ ...FRAME, name });
  expect(devices[0].device.name).toBe(
    'North leg '.padEnd(MAX_REMOTE_NAME_LENGTH, 'x'),
  );
});

test("a sender's slow clock does not make its values stale", () => {
  const { receive, clock } = createReceiver();
  let state;
  for (let step = 0; step < 30_000; step++) {
    state = receive({ ...FRAME, sentAtMs: clock.getMonotonicMs() * 0.9995 });
  }
  expect(state.devices[0].value.freshness).toBe('live');
});

test('shows a finite force or none, whatever a field holds', () => {
  const field = fc.constantFrom(
    ...Object.keys(FRAME),
    ...['name', 'slot', 'peak', 'tare', 'ageMs', 'sentAtMs', 'triggers'],
  );
  const { receive } = createReceiver();
  fc.assert(
    fc.property(field, fc.jsonValue(), (name, value) => {
      const { devices } = receive({ ...FRAME, [name]: value });
      expect(devices.length).toBeLessThanOrEqual(4);
      expect(
        devices.filter(device => !Number.isFinite(device.value.lastGrossKn)),
      ).toEqual([]);
    }),
    { numRuns: 500 },
  );
});
