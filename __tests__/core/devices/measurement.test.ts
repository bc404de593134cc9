import { FLAG_OVERLOAD } from '../../../src/types/reading';
import { createDeviceHarness } from '../../support/createDeviceHarness';

function createDeviceWithForces(...forcesKn) {
  const harness = createDeviceHarness();
  harness.connectDevices('a');
  forcesKn.forEach(forceKn => harness.sendForce('a', forceKn));
  return { ...harness, getValue: () => harness.devices.getLiveValue('a') };
}

describe('peak', () => {
  test('is the largest magnitude of any frame', () => {
    expect(createDeviceWithForces(1, -7, 2).getValue().peak).toBe(7);
  });

  test('resets to the magnitude of the current value', () => {
    const { devices, getValue } = createDeviceWithForces(5.2, -2);
    devices.resetPeak('a');
    expect(getValue().peak).toBe(2);
  });

  test('does not reset to the last value of a lost device', () => {
    const { devices, getValue, clock } = createDeviceWithForces(5);
    clock.advance(3000);
    devices.resetPeak('a');
    expect(getValue().peak).toBeNull();
  });

  test('is a lower bound after an overload frame', () => {
    const { sendForce, getValue } = createDeviceWithForces();
    sendForce('a', 30, { flags: FLAG_OVERLOAD });
    sendForce('a', 1);
    expect(getValue()).toMatchObject({
      isPeakLowerBound: true,
      isOverloaded: false,
    });
  });
});

describe('tare', () => {
  test('gives samples both the gross and the net force', () => {
    const { devices, sendForce } = createDeviceWithForces(2);
    const listener = jest.fn();
    devices.tare('a');
    devices.samples.subscribe(listener);
    sendForce('a', 5);
    expect(listener.mock.calls[0][0]).toMatchObject({ grossKn: 5, netKn: 3 });
  });

  test('resets the peak', () => {
    const { devices, getValue } = createDeviceWithForces(9, 2);
    devices.tare('a');
    expect(getValue().peak).toBe(0);
  });

  test('shifts the trace to the new zero', () => {
    const { devices, getValue } = createDeviceWithForces(9, 2);
    devices.tare('a');
    expect(getValue().trace).toEqual([{ t: 0, minKn: 0, maxKn: 7 }]);
  });

  test('can be cleared', () => {
    const { devices, getValue } = createDeviceWithForces(2);
    devices.tare('a');
    devices.clearTare('a');
    expect(getValue().lastValue).toBe(2);
  });

  test('is refused for a stale value', () => {
    const { devices, clock } = createDeviceWithForces(2);
    clock.advance(1100);
    expect(devices.tare('a')).toBe('noCurrentValue');
  });

  test('is refused until every lock is released', () => {
    const { devices } = createDeviceWithForces(2);
    const [releaseFirst, releaseSecond] = [
      devices.lockTare('a'),
      devices.lockTare('a'),
    ];
    releaseFirst();
    expect(devices.tare('a')).toBe('recording');
    releaseSecond();
    expect(devices.tare('a')).toBe('changed');
  });
});

test('the rate is measured from arrival times', () => {
  const { sendForce, clock, getValue } = createDeviceWithForces();
  for (let index = 0; index < 200; index++) {
    clock.advance(1000 / 46.5);
    sendForce('a', 1);
  }
  expect(getValue().measuredRateHz).toBeCloseTo(46.5);
});

test('the trace holds the last 30 to 32 s', () => {
  const { sendForce, clock, getValue } = createDeviceWithForces();
  for (let index = 0; index < 1000; index++) {
    clock.advance(100);
    sendForce('a', 1);
  }
  const traceDurationMs = clock.getMonotonicMs() - getValue().trace[0].t;
  expect(traceDurationMs).toBeGreaterThanOrEqual(30_000);
  expect(traceDurationMs).toBeLessThanOrEqual(32_000);
});
