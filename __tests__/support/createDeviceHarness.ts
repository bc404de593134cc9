import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { VirtualClock } from '../../dev/fakes/VirtualClock';
import { DeviceManager } from '../../src/core/devices/DeviceManager';
import { Emitter } from '../../src/core/events/Emitter';
import { createFoundation } from '../../src/runtime/createFoundation';
import type { Reading } from '../../src/types/reading';

function createMockLink() {
  return {
    frames: new Emitter<Reading>(),
    scan: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
    isOpen: jest.fn(() => false),
  };
}

/** A DeviceManager on mock links, for tests that choose each frame's timestamp. */
export function createDeviceHarness(storage = new FakeStorage()) {
  const clock = new VirtualClock();
  const services = createFakeServices(clock, { storage });
  const foundation = createFoundation(services);
  const link = createMockLink();
  const links = { ble: link, wifi: createMockLink(), sim: createMockLink() };
  const devices = new DeviceManager({ ...foundation, links });

  const sendForce = (
    deviceId: string,
    force: number,
    fields: Partial<Reading> = {},
  ) =>
    link.frames.emit({
      deviceId,
      t: clock.getMonotonicMs(),
      force,
      battery: 80,
      flags: 0,
      unit: 'kN',
      cellZeroKn: 0,
      nominalRateHz: 40,
      ...fields,
    });
  const connectDevices = (...ids: string[]) =>
    ids.map(id => devices.connect({ id, name: id, transport: 'ble' }));

  return {
    ...foundation,
    services,
    clock,
    storage,
    link,
    devices,
    sendForce,
    connectDevices,
  };
}
