import fc from 'fast-check';
import { FORCE_UNITS } from '../../../src/types/units';
import type { Site } from './createSite';

const DAY_MS = 86_400_000;
const NAMES = ['North', 'Süd, "2"', '=SUM(A1)', 'LineScale 3', '吊り点 🏗️'];

// Forces lie within 0.1 kN of a whole number and thresholds halfway between
// two, so that a cell's rounding to kgf or lbf never decides an alarm.
const stepFields = {
  cellIndex: fc.nat(4),
  /** Selects a rule, a log or a list item. */
  choice: fc.nat(999),
  forceKn: fc
    .tuple(fc.integer({ min: -2, max: 9 }), fc.nat(10))
    .map(([wholeKn, hundredths]) => wholeKn + hundredths / 100),
  rule: fc.record({
    threshold: fc.integer({ min: -2, max: 7 }).map(wholeKn => wholeKn + 0.5),
    direction: fc.constantFrom('above', 'above', 'below'),
    basis: fc.constantFrom('gross', 'net'),
    enabled: fc.constantFrom(true, true, true, false),
  }),
  /** The time until the next step, on both sides of each timeout. */
  durationMs: fc.constantFrom(0, 0, 50, 50, 100, 200, 450, 950, 1300, 3500),
};

const choose = <Item>(items: readonly Item[], choice: number) =>
  items[choice % items.length];

/** Each action changes the site, and tells the oracle what the user knows about the change. */
export const ACTIONS = {
  changeForce: (_, { cell, forceKn }) => (cell.forceKn = forceKn),
  connect({ runtime, wifiCell }: Site, { cell }) {
    const transport = cell === wifiCell ? 'wifi' : 'ble';
    runtime.connectDevice({ id: cell.id, name: 'LineScale 3', transport });
  },
  disconnect({ runtime, oracle }: Site, { cell }) {
    runtime.devices.disconnect(cell.id);
    oracle.disconnectDevice(cell.id);
  },
  dropSignal({ services, wifiCell }: Site, { cell }) {
    if (cell === wifiCell) {
      wifiCell.host.listSockets().forEach(socket => socket.destroy());
    } else {
      services.bluetooth.setInRange(cell.id, false);
    }
  },
  openCellMenu: (_, { cell }) => (cell.isMenuOpen = true),
  turnBluetoothOff: ({ services }: Site) => services.bluetooth.setState('off'),
  restoreSignals({ services, cells }: Site) {
    services.bluetooth.peripherals.forEach(({ id }) =>
      services.bluetooth.setInRange(id, true),
    );
    services.bluetooth.setState('on');
    cells.forEach(cell => (cell.isMenuOpen = false));
  },
  rename: ({ runtime }: Site, { cell, choice }) =>
    runtime.devices.rename(cell.id, choose(NAMES, choice)),
  tare({ runtime, oracle }: Site, { cell }) {
    if (runtime.devices.tare(cell.id) === 'changed') {
      oracle.tareDevice(cell.id);
    }
  },
  clearTare({ runtime, oracle }: Site, { cell }) {
    if (runtime.devices.clearTare(cell.id) === 'changed') {
      oracle.clearTare(cell.id);
    }
  },
  changeCellUnit: (_, { cell, choice }) =>
    (cell.unit = choose(FORCE_UNITS, choice)),
  changeDisplayUnit: ({ runtime }: Site, { choice }) =>
    runtime.settings.updateSettings({ unit: choose(FORCE_UNITS, choice) }),
  changeWallTime({ clock }: Site, { choice }) {
    const shiftMs = choose([-400 * DAY_MS, -5000, 5000, DAY_MS], choice);
    clock.setWallTimeMs(clock.getWallTimeMs() + shiftMs);
  },
  addRule({ runtime, oracle }: Site, { cell, rule }) {
    const { id } = runtime.alarms.addRule(cell.id, rule);
    oracle.saveRule(id, { ...rule, targetId: cell.id });
  },
  editRule({ runtime, oracle }: Site, { choice, rule }) {
    const ruleId = choose([...oracle.rules.keys()], choice);
    if (ruleId) {
      runtime.alarms.updateRule(ruleId, rule);
      oracle.saveRule(ruleId, { ...oracle.rules.get(ruleId), ...rule });
    }
  },
  deleteRule({ runtime, oracle }: Site, { choice }) {
    const ruleId = choose([...oracle.rules.keys()], choice);
    if (ruleId) {
      runtime.alarms.deleteRule(ruleId);
      oracle.deleteRule(ruleId);
    }
  },
  acknowledge: ({ runtime }: Site) => runtime.alerts.acknowledgeAll(),
  startLog({ runtime }: Site, { cell, choice }) {
    const sampleRateHz = choose([1, 10, 40, 640] as const, choice);
    runtime.settings.updateSettings({ sampleRateHz });
    return choice % 3 === 0
      ? runtime.recorder.startAll()
      : runtime.recorder.start([cell.id]);
  },
  stopLog: ({ runtime: { recorder } }: Site, { choice }) =>
    recorder.stop(choose(recorder.store.getState().sessionIds, choice)),
  toggleForeground: ({ services: { appLifecycle } }: Site) =>
    appLifecycle.setForeground(!appLifecycle.isForeground()),
};

/** How much more often than the others an action is chosen, so that most cells stream and have a rule. */
const WEIGHTS = { changeForce: 8, connect: 4, restoreSignals: 4, addRule: 2 };

/** A step named `suspend` stops the phone's process for its duration. */
export function generateSteps(stepCount: number, seed: number) {
  const names = [...Object.keys(ACTIONS), 'suspend'].flatMap(name =>
    Array(WEIGHTS[name] ?? 1).fill(name),
  );
  return fc.sample(
    fc.record({ name: fc.constantFrom(...names), ...stepFields }),
    { numRuns: stepCount, seed, unbiased: true },
  );
}
