import { FakeLineScale } from '../../dev/fakes/FakeLineScale';
import type { TestRuntime } from '../support/createTestRuntime';
import {
  FILE_FIXTURES,
  launchOnFixtures,
  listChangedFixtures,
} from './fixtures';

// core/logs has the tests of the log's record and files.

const WIFI_CELL_ID = 'wifi-192.0.2.50-8899';

let app: TestRuntime;

beforeEach(async () => {
  app = await launchOnFixtures();
});

/** Makes both stored devices reachable, and waits for their reconnection. */
async function streamForces(bluetoothKn: number, wifiKn: number) {
  const { bluetooth, tcp } = app.services;
  const wifiCell = new FakeLineScale(app.clock);
  wifiCell.forceKn = wifiKn;
  await tcp
    .createHost('192.0.2.50')
    .listen(8899, socket => wifiCell.acceptSocket(socket));
  bluetooth.peripherals.get('cell-1').cell.forceKn = bluetoothKn;
  bluetooth.setInRange('cell-1', true);
  await app.clock.advanceAsync(6000);
}

test('a launch reports no problem and rewrites nothing', async () => {
  await app.clock.advanceAsync(5000);
  expect(app.runtime.records.store.getState().problems).toEqual([]);
  expect(listChangedFixtures(app.services)).toEqual([]);
});

test('the settings apply', () => {
  expect(app.runtime.settings.getSettings()).toMatchObject({
    unit: 'kgf',
    sampleRateHz: 40,
    theme: 'dark',
    simulationOn: false,
    simDevices: 2,
  });
});

test('cached purchases grant their options, except a pending one', () => {
  const keys = (['pro', 'multilog', 'wifi', 'watch'] as const).filter(key =>
    app.runtime.entitlements.hasEntitlement(key),
  );
  expect(keys).toEqual(['pro', 'wifi', 'watch']);
});

test('an earlier permission request lets a scan start without a prompt', async () => {
  app.services.bluetooth.addCell('nearby');
  app.runtime.bleLink.scanIfPermitted();
  await app.clock.advanceAsync(1000);
  expect(app.runtime.bleLink.store.getState().isScanning).toBe(true);
});

test('the devices reconnect in their slots, the WiFi cell at its stored address', async () => {
  await streamForces(2, 1);
  expect(app.runtime.devices.listDevices()).toMatchObject([
    { id: 'cell-1', name: 'Träger, Süd', slot: 2, state: 'connected' },
    { id: WIFI_CELL_ID, name: 'Hoist', slot: 4, state: 'connected' },
  ]);
});

test('the tare applies', async () => {
  await streamForces(2, 1);
  expect(app.runtime.devices.getLiveValue('cell-1').lastValue).toBe(1.75);
});

test('the cell details are read', () => {
  expect(app.runtime.cells.getDetails('cell-1')).toEqual({
    serialNumber: 'LS3-0042',
    capacityKn: 30,
    calibrationDueDate: '2027-06-30',
  });
});

test("a simulator's parameters are read", () => {
  expect(app.runtime.simLink.getParameters('sim-1')).toMatchObject({
    waveform: 'rampAndHold',
    baseKn: 1.5,
    amplitudeKn: 4,
    periodSeconds: 12,
    initialBatteryPct: 80,
    rateHz: 40,
  });
});

test('the calculation runs with its angles', async () => {
  await streamForces(2, 1);
  const { calculations } = app.runtime;
  expect(calculations.listCalculations()).toMatchObject([
    { name: 'Bridle total', unit: 'lbf', isPinned: true },
  ]);
  expect(calculations.getValue('total').grossKn).toBeCloseTo(2);
});

test('the rule on a device triggers with its sound', async () => {
  await streamForces(3.01, 1);
  expect(app.runtime.alarms.store.getState().ruleStates).toEqual({
    overload: 'triggered',
  });
  expect(app.services.soundPlayer.playedSounds).toContain('horn');
});

test('the rule on a calculation triggers on its net result', async () => {
  await streamForces(1.2, 0);
  expect(app.runtime.alarms.store.getState().ruleStates).toEqual({
    slack: 'triggered',
  });
});

test('fault alerts stay off', () => {
  expect(app.runtime.faults.store.getState().isEnabled).toBe(false);
});

test('the history is listed newest first, with the ongoing entry as interrupted', () => {
  expect(app.runtime.alertHistory.listEntries()).toMatchObject([
    { kind: 'fault', status: 'interrupted', durationMs: 58_000 },
    { kind: 'alarm', status: 'ended', occurrenceCount: 2, extremeKn: 4.25 },
  ]);
});

test('the unacknowledged history entry has a banner', () => {
  expect(app.runtime.alerts.store.getState().alerts).toMatchObject([
    { message: { title: 'Träger, Süd: signal lost' } },
  ]);
});

test('the repeater has its preferences, and stays off', () => {
  expect(app.runtime.repeater.store.getState()).toMatchObject({
    mode: 'off',
    preferences: {
      role: 'sender',
      senderPort: 9000,
      receiverEndpoint: { host: '192.0.2.20', port: 8765 },
      isKeepAwakeOn: false,
    },
  });
});

test('the plan opens with its points and photo', () => {
  const plan = app.runtime.plans.openPlan('stage').getPlan();
  expect(plan).toMatchObject({
    name: 'Main stage',
    points: [
      { label: 'Left leg', x: 0.25, y: 0.5, deviceSlot: 2 },
      { label: 'Spare', x: 1, y: 0, deviceSlot: null },
    ],
  });
  expect(Object.keys(FILE_FIXTURES)).toContain(`/data/${plan.photoUri}`);
});

test('the proof test has its verdict, measurements and photo', () => {
  expect(app.runtime.proofTests.getTest('fixture')).toMatchObject({
    item: 'Anchor 3',
    reason: 'held',
    criteria: { targetKn: 4, holdMs: 1000, allowedDropPct: 5, maximumKn: 6 },
    measurements: { hold: { startMs: 2000, durationMs: 1000 }, peakKn: 4.25 },
    cell: { serialNumber: 'LS3-0042' },
    photo: { path: 'proof-photos/anchor.jpg' },
  });
});

test('the last proof test setup is remembered', () => {
  expect(app.runtime.proofTests.getLastSetup()).toMatchObject({
    deviceId: 'cell-1',
    client: 'Stadthalle',
    site: 'Roof, east',
    tester: 'R. Müller',
  });
});
