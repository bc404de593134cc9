import { FakeBluetoothCentral } from '../../../dev/fakes/FakeBluetoothCentral';
import { saveSum } from '../../support/calculations';
import {
  connectFakeCell,
  sendForce,
  sendForces,
  startSteadySimulators,
} from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';
import { startReceiver, startSender } from '../../support/repeater';

let sender, receiver, cell, clock;

beforeEach(async () => {
  sender = await startSender();
  clock = sender.clock;
  cell = await connectFakeCell(sender, { name: 'North leg', forceKn: 1 });
  startSteadySimulators(sender, 1, 1, 1);
  receiver = await startReceiver(sender);
});

const addRule = (settings = {}) =>
  sender.runtime.alarms.addRule(cell.id, {
    threshold: 3,
    sound: 'horn',
    ...settings,
  });
const listSounds = (phone = receiver) =>
  phone.services.soundPlayer.playedSounds;
/** Two frames at 40 Hz are 50 ms. */
const sendPulse = () => sendForces(sender, cell, [4, 5, 1]);

test('a 50 ms alarm on the sender sounds once on the receiver', () => {
  addRule();
  sendPulse();
  clock.advance(5000);
  expect(listSounds()).toEqual(['horn']);
  expect(receiver.listAlerts()).toMatchObject([
    {
      kind: 'alarm',
      status: 'ended',
      extremeKn: 5,
      message: { targetLabel: 'North leg (remote)', thresholdKn: 3 },
    },
  ]);
});

test('an alarm that starts and ends between two messages still sounds', () => {
  addRule();
  cell.sendForces([4, 1]);
  clock.advance(500);
  expect(listSounds()).toEqual(['horn']);
});

test('a second pulse sounds again', () => {
  addRule();
  for (let index = 0; index < 2; index++) {
    sendPulse();
    clock.advance(2000);
  }
  expect(listSounds()).toEqual(['horn', 'horn']);
});

test('two rules that trigger between two messages both alert', () => {
  addRule();
  addRule({ direction: 'below', threshold: 0.5, sound: 'beep' });
  cell.sendForces([4, 0]);
  clock.advance(500);
  expect(listSounds()).toEqual(['horn', 'beep']);
});

test("the tile follows the sender's alarm state", () => {
  const getLevel = () => {
    clock.advance(500);
    return receiver.getState().devices[0].alarm.level;
  };
  addRule();
  expect(getLevel()).toBe('armed');
  sendForce(cell, 4);
  expect(getLevel()).toBe('triggered');
  sender.runtime.alerts.acknowledgeAll();
  expect(getLevel()).toBe('acknowledged');
});

test('acknowledging on the receiver leaves the sender in alarm', () => {
  addRule();
  sendForce(cell, 4);
  clock.advance(500);
  receiver.runtime.alerts.acknowledgeAll();
  clock.advance(2000);
  expect(receiver.listAlerts()).toEqual([]);
  expect(sender.runtime.alerts.store.getState().alerts).toHaveLength(1);
});

test('an alarm during a dropout sounds after the reconnection', async () => {
  addRule();
  receiver.services.tcp.setOnline(false);
  await clock.advanceAsync(8000);
  sendPulse();
  await clock.advanceAsync(8000);
  receiver.services.tcp.setOnline(true);
  await clock.advanceAsync(2000);
  expect(listSounds()).toEqual(['fault', 'horn']);
});

test('a receiver that joins signals an ongoing alarm', async () => {
  addRule();
  sendForce(cell, 4);
  clock.advance(1000);
  expect(listSounds(await startReceiver(sender))).toEqual(['horn']);
});

test('a receiver that joins does not signal a past alarm', async () => {
  addRule();
  sendPulse();
  clock.advance(1000);
  expect(listSounds(await startReceiver(sender))).toEqual([]);
});

test('the mute silences only the receiver and keeps its banner', () => {
  receiver.runtime.repeater.receiver.setMuted(true);
  addRule();
  sendPulse();
  clock.advance(500);
  expect(listSounds()).toEqual([]);
  expect(listSounds(sender)).toEqual(['horn']);
  expect(receiver.listAlerts()).toHaveLength(1);
});

test('the mute silences an alarm that is already repeating', () => {
  addRule({ repeat: true });
  sendForce(cell, 4);
  clock.advance(6000);
  receiver.runtime.repeater.receiver.setMuted(true);
  clock.advance(20_000);
  expect(listSounds()).toEqual(['horn', 'horn']);
});

test('an alarm on a calculation alerts and says that it is simulated', () => {
  const id = saveSum(sender, { isPinned: false });
  sender.runtime.alarms.addRule(id, { threshold: 1.5 });
  clock.advance(1000);
  expect(receiver.listAlerts()).toMatchObject([
    { message: { targetLabel: 'Total (SIM) (remote)', forceKn: 2 } },
  ]);
});

test('one overloaded frame alerts', () => {
  cell.isOverloaded = true;
  sendForce(cell, 30);
  cell.isOverloaded = false;
  sendForce(cell, 1);
  clock.advance(1000);
  expect(receiver.listAlerts()).toMatchObject([
    { message: { title: 'North leg (remote): cell overloaded' } },
  ]);
});

test('losing a device that has a rule alerts', () => {
  addRule();
  sender.services.bluetooth.setInRange(cell.id, false);
  clock.advance(4000);
  expect(receiver.listAlerts()).toMatchObject([
    { message: { title: 'North leg (remote): signal lost' } },
  ]);
});

test('losing an input of a calculation that has a rule alerts', () => {
  sender.runtime.alarms.addRule(saveSum(sender), { threshold: 10 });
  sender.services.bluetooth.setInRange(cell.id, false);
  clock.advance(4000);
  expect(receiver.listAlerts()).toMatchObject([
    { message: { title: 'Total (SIM) (remote): input lost' } },
  ]);
});

test('disconnecting one input of a calculation that has a rule alerts', () => {
  sender.runtime.alarms.addRule(saveSum(sender), { threshold: 10 });
  sender.runtime.devices.disconnect(cell.id);
  clock.advance(4000);
  expect(receiver.listAlerts()).toMatchObject([
    { message: { title: 'Total (SIM) (remote): input lost' } },
  ]);
});

test('a calculation with no input in use raises no alert', () => {
  const { alarms, devices } = sender.runtime;
  alarms.addRule(saveSum(sender), { threshold: 10 });
  devices.listDevices().forEach(({ id }) => devices.disconnect(id));
  clock.advance(4000);
  expect(receiver.listAlerts()).toEqual([]);
});

test('a device that is connected again does not repeat its old alarm', async () => {
  const { devices } = sender.runtime;
  const device = devices.getDevice(cell.id);
  addRule();
  sendPulse();
  clock.advance(2000);
  devices.disconnect(cell.id);
  await clock.advanceAsync(2000);
  devices.connect(device);
  await clock.advanceAsync(2000);
  expect(receiver.getState().devices[0].device.state).toBe('connected');
  expect(listSounds()).toEqual(['horn']);
});

test('an alarm after a restart of the sending app sounds', async () => {
  addRule();
  sendPulse();
  clock.advance(2000);
  sender.runtime.repeater.stop();
  const { tcp, storage } = sender.services;
  const bluetooth = new FakeBluetoothCentral(clock);
  const sameCell = bluetooth.addCell(cell.id).cell;
  await startSender(createTestRuntime({ clock, tcp, storage, bluetooth }));
  await clock.advanceAsync(2000);
  sameCell.sendForces([4, 1]);
  clock.advance(500);
  expect(listSounds().filter(sound => sound === 'horn')).toHaveLength(2);
});

test('a receiver in the background posts a notification', async () => {
  receiver.services.appLifecycle.setForeground(false);
  addRule();
  sendPulse();
  await clock.advanceAsync(500);
  expect(receiver.services.notifier.notifications).toMatchObject([
    { title: expect.stringContaining('North leg (remote): ') },
  ]);
});
