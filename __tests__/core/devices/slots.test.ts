import { createDeviceHarness } from '../../support/createDeviceHarness';

const listSlots = devices =>
  devices.listDevices().map(({ id, slot }) => `${slot}:${id}`);

test('a fifth device is refused', () => {
  const { connectDevices, link } = createDeviceHarness();
  expect(connectDevices('a', 'b', 'c', 'd', 'e')[4]).toBe('slotsFull');
  expect(link.connect).not.toHaveBeenCalledWith('e');
});

test('connecting a connected device again changes nothing', () => {
  const { connectDevices, devices, link } = createDeviceHarness();
  connectDevices('a', 'a');
  expect(listSlots(devices)).toEqual(['1:a']);
  expect(link.connect).toHaveBeenCalledTimes(1);
});

test('slots are not compacted after a disconnect', () => {
  const { connectDevices, devices } = createDeviceHarness();
  connectDevices('a', 'b', 'c');
  devices.disconnect('a');
  expect(listSlots(devices)).toEqual(['2:b', '3:c']);
});

test('a device returns to its last slot when that is free', () => {
  const { connectDevices, devices } = createDeviceHarness();
  connectDevices('a', 'b');
  devices.disconnect('a');
  devices.disconnect('b');
  connectDevices('b');
  expect(listSlots(devices)).toEqual(['2:b']);
});

test('a lost device keeps its slot', () => {
  const { connectDevices, devices, sendForce, clock } = createDeviceHarness();
  connectDevices('a');
  sendForce('a', 1);
  clock.advance(3000);
  connectDevices('b');
  expect(listSlots(devices)).toEqual(['1:a', '2:b']);
});

test('equal names get a suffix', () => {
  const { devices } = createDeviceHarness();
  devices.connect({ id: 'a', name: 'LineScale 3', transport: 'ble' });
  devices.connect({ id: 'b', name: 'LineScale 3', transport: 'ble' });
  expect(devices.listDevices().map(({ name }) => name)).toEqual([
    'LineScale 3',
    'LineScale 3 (2)',
  ]);
});

test('a suffix keeps a renamed device within 40 characters', () => {
  const { connectDevices, devices } = createDeviceHarness();
  connectDevices('a', 'b');
  devices.rename('a', 'x'.repeat(40));
  devices.rename('b', 'x'.repeat(40));
  expect(devices.getDevice('b').name).toBe(`${'x'.repeat(36)} (2)`);
});

test('a connected device returns at launch with its name, slot and tare', () => {
  const first = createDeviceHarness();
  first.connectDevices('a', 'b');
  first.sendForce('b', 0.35);
  first.devices.tare('b');
  first.devices.rename('b', 'North leg');
  first.devices.disconnect('a');

  const { devices } = createDeviceHarness(first.storage);
  devices.restoreConnections();
  expect(devices.listDevices()).toMatchObject([
    {
      id: 'b',
      name: 'North leg',
      slot: 2,
      tareOffset: 0.35,
      state: 'connecting',
    },
  ]);
});

describe('a disconnected device in a retained slot', () => {
  function createRetainedSlot() {
    const harness = createDeviceHarness();
    harness.devices.retainSlots([1]);
    harness.connectDevices('a');
    harness.sendForce('a', 1);
    harness.devices.disconnect('a');
    return harness;
  }

  test('stays listed without a current value', () => {
    const { devices } = createRetainedSlot();
    expect(devices.getDevice('a').state).toBe('disconnected');
    expect(devices.getLiveValue('a').freshness).toBe('none');
  });

  test('is not retried', () => {
    const { clock, link } = createRetainedSlot();
    clock.advance(20_000);
    expect(link.connect).toHaveBeenCalledTimes(1);
  });

  test('ignores a late frame', () => {
    const { devices, sendForce } = createRetainedSlot();
    sendForce('a', 5);
    expect(devices.getDevice('a').state).toBe('disconnected');
  });

  test('can be dismissed', () => {
    const { devices } = createRetainedSlot();
    devices.dismissSlot(1);
    expect(devices.listDevices()).toEqual([]);
  });

  test('is replaced by a new device when no other slot is empty', () => {
    const { devices, connectDevices } = createRetainedSlot();
    connectDevices('b', 'c', 'd', 'e');
    expect(listSlots(devices)).toEqual(['1:e', '2:b', '3:c', '4:d']);
  });
});
