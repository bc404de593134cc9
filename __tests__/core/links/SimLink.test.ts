import { SIMULATOR_IDS } from '../../../src/types/simulation';
import { SETTINGS_RECORD } from '../../../src/types/settings';
import {
  collectSamples,
  connectFakeCell,
  startSteadySimulators,
} from '../../support/cells';
import {
  createTestRuntime,
  restartRuntime,
} from '../../support/createTestRuntime';

const listDeviceIds = ({ runtime }) =>
  runtime.devices.listDevices().map(({ id }) => id);

function startSimulator() {
  const context = createTestRuntime();
  const [id] = startSteadySimulators(context, 2);
  return {
    ...context,
    id,
    simLink: context.runtime.simLink,
    samples: collectSamples(context),
  };
}

const listForces = samples => samples.map(({ grossKn }) => grossKn);

describe('samples', () => {
  test.each(SIMULATOR_IDS)(
    'by default %s stays near 2 kN within 0.9 kN, with spikes',
    id => {
      const context = createTestRuntime();
      const samples = collectSamples(context);
      context.runtime.settings.updateSettings({ simulationOn: true });
      context.clock.advance(1_200_000);
      const forcesKn = listForces(
        samples.filter(({ deviceId }) => deviceId === id),
      );
      const [minKn, maxKn] = [Math.min(...forcesKn), Math.max(...forcesKn)];
      expect(forcesKn).toHaveLength(12_000);
      expect(maxKn - minKn).toBeLessThan(0.9);
      expect(maxKn - minKn).toBeGreaterThan(0.55);
      expect(minKn).toBeGreaterThan(1.5);
      expect(maxKn).toBeLessThan(2.94);
    },
  );

  test('steady has no noise, and a change applies to the next sample', () => {
    const { clock, simLink, id, samples } = startSimulator();
    clock.advance(200);
    simLink.updateParameters(id, { baseKn: 4 });
    clock.advance(100);
    expect(listForces(samples)).toEqual([2, 2, 4]);
  });

  test('late ticks change neither the count nor the times', () => {
    const { runtime, clock, samples } = startSimulator();
    for (let count = 0; count < 3; count++) {
      clock.suspend(170);
      runtime.scheduler.runTick();
    }
    expect(samples.map(({ t }) => t)).toEqual([200, 300, 400, 500, 600]);
  });

  test('a suspension is not backfilled', () => {
    const { clock, samples } = startSimulator();
    clock.suspend(60_000);
    clock.advance(200);
    expect(samples.map(({ t }) => t)).toEqual([60_200, 60_300]);
  });

  test('ramp and hold rises for one period, then holds', () => {
    const { clock, simLink, id, samples } = startSimulator();
    simLink.applyPreset(id, 'rampAndHold');
    simLink.updateParameters(id, { noiseKn: 0, periodSeconds: 0.4 });
    clock.advance(600);
    expect(listForces(samples)).toEqual([3, 4, 5, 6, 6, 6]);
  });

  test('drop goes slack, then shocks to the base plus the amplitude', () => {
    const { clock, simLink, id, samples } = startSimulator();
    simLink.applyPreset(id, 'drop');
    clock.advance(6000);
    const forcesKn = listForces(samples);
    const shockIndex = forcesKn.indexOf(Math.max(...forcesKn));
    expect(forcesKn[shockIndex - 1]).toBeCloseTo(0, 1);
    expect(forcesKn[shockIndex]).toBeCloseTo(8, 1);
  });

  test('the battery drains 1 % in 5 minutes and stops at 0 %', () => {
    const { clock, simLink, id, samples } = startSimulator();
    simLink.updateParameters(id, { initialBatteryPct: 2 });
    const percentages = [1, 2, 3].map(() => {
      clock.advance(300_000);
      return samples.at(-1).batteryPct;
    });
    expect(percentages).toEqual([1, 0, 0]);
  });

  test('the signal switch loses the device and brings it back', () => {
    const { runtime, clock, simLink, id } = startSimulator();
    simLink.updateParameters(id, { isSignalDropped: true });
    clock.advance(3000);
    expect(runtime.devices.getDevice(id).state).toBe('lost');
    simLink.updateParameters(id, { isSignalDropped: false });
    clock.advance(100);
    expect(runtime.devices.getDevice(id).state).toBe('connected');
  });
});

describe('settings', () => {
  test('parameters persist per simulator', async () => {
    const context = createTestRuntime();
    startSteadySimulators(context, 3, 5);
    const { runtime, clock } = await restartRuntime(context);
    clock.advance(100);
    expect(
      ['sim-1', 'sim-2'].map(id => runtime.devices.getLiveValue(id).lastValue),
    ).toEqual([3, 5]);
  });

  test('simulators follow the count and the switch', () => {
    const context = createTestRuntime();
    startSteadySimulators(context, 1, 1, 1);
    context.runtime.settings.updateSettings({ simDevices: 2 });
    expect(listDeviceIds(context)).toEqual(['sim-1', 'sim-2']);
    context.runtime.settings.updateSettings({ simulationOn: false });
    expect(listDeviceIds(context)).toEqual([]);
  });

  test('simulators fill free slots only, and say when slots run out', async () => {
    const context = createTestRuntime();
    const cell = await connectFakeCell(context);
    const onToast = jest.fn();
    context.runtime.toasts.subscribe(onToast);
    startSteadySimulators(context, 1, 1, 1, 1);
    expect(listDeviceIds(context)).toEqual([
      cell.id,
      'sim-1',
      'sim-2',
      'sim-3',
    ]);
    expect(onToast.mock.calls).toMatchObject([
      [{ title: 'Disconnect a device first' }],
    ]);
  });

  test('a manual disconnect outlasts other settings and a restart', async () => {
    const context = createTestRuntime();
    startSteadySimulators(context, 1, 1);
    context.runtime.devices.disconnect('sim-2');
    context.runtime.settings.updateSettings({ unit: 'kgf', simDevices: 3 });
    const restarted = await restartRuntime(context);
    restarted.clock.advance(100);
    expect(listDeviceIds(restarted)).toEqual(['sim-1', 'sim-3']);
  });

  test('no simulator runs after a launch that lost the settings', async () => {
    const context = createTestRuntime();
    startSteadySimulators(context, 1);
    context.runtime.records.remove(SETTINGS_RECORD);
    const restarted = await restartRuntime(context);
    restarted.clock.advance(100);
    expect(listDeviceIds(restarted)).toEqual([]);
  });
});
