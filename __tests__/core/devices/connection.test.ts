import { createDeviceHarness } from '../../support/createDeviceHarness';

function createStreamingDevice() {
  const harness = createDeviceHarness();
  harness.connectDevices('a');
  harness.sendForce('a', 3.12);
  return harness;
}

test('a device is connected only after a frame', () => {
  const { connectDevices, devices, sendForce } = createDeviceHarness();
  connectDevices('a');
  expect(devices.getDevice('a').state).toBe('connecting');
  sendForce('a', 1);
  expect(devices.getDevice('a').state).toBe('connected');
});

test('a device that never sends a frame is lost after 15 s', () => {
  const { connectDevices, devices, clock } = createDeviceHarness();
  connectDevices('a');
  clock.advance(15_000);
  expect(devices.getDevice('a').state).toBe('lost');
});

test.each([
  [1000, 'live', 'connected'],
  [1050, 'stale', 'connected'],
  [2950, 'stale', 'connected'],
  [3000, 'none', 'lost'],
])(
  'after %i ms without frames the value is %s and the device is %s',
  (durationMs, freshness, state) => {
    const { devices, clock } = createStreamingDevice();
    clock.advance(durationMs);
    expect(devices.getLiveValue('a').freshness).toBe(freshness);
    expect(devices.getDevice('a').state).toBe(state);
  },
);

test('a lost device keeps its last value and age', () => {
  const { devices, clock } = createStreamingDevice();
  clock.advance(14_000);
  expect(devices.getLiveValue('a')).toMatchObject({
    lastValue: 3.12,
    ageMs: 14_000,
  });
});

test('a lost device is retried at once and then every 5 s', () => {
  const { link, clock } = createStreamingDevice();
  const retryTimesMs = [];
  link.connect.mockImplementation(() =>
    retryTimesMs.push(clock.getMonotonicMs()),
  );
  clock.advance(14_000);
  expect(retryTimesMs).toEqual([3000, 8000, 13_000]);
});

test('a change of the wall clock does not make a device lost', () => {
  const { devices, clock } = createStreamingDevice();
  clock.setWallTimeMs(clock.getWallTimeMs() + 3_600_000);
  clock.advance(100);
  expect(devices.getLiveValue('a').freshness).toBe('live');
});

test('a value from before a suspension is not published as live on return', () => {
  const { devices, clock, services } = createStreamingDevice();
  clock.advance(100);
  clock.suspend(60_000);
  services.appLifecycle.setForeground(true);
  expect(devices.liveStore.getState().values.a.freshness).toBe('none');
});

test('an open link without frames is reported as silent', () => {
  const { devices, clock, link } = createStreamingDevice();
  link.isOpen.mockReturnValue(true);
  clock.advance(3000);
  expect(devices.getLiveValue('a').isSilent).toBe(true);
});

test('live values are published 10 times a second at a 40 Hz frame rate', () => {
  const { devices, clock, sendForce } = createStreamingDevice();
  const listener = jest.fn();
  devices.liveStore.subscribe(listener);
  for (let index = 0; index < 40; index++) {
    clock.advance(25);
    sendForce('a', index);
  }
  expect(listener).toHaveBeenCalledTimes(10);
});
