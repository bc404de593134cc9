import { FakeBluetoothCentral } from '../../dev/fakes/FakeBluetoothCentral';
import { VirtualClock } from '../../dev/fakes/VirtualClock';
import { createTestRuntime } from './createTestRuntime';

export const IDENTITY = { id: 'cell-1', name: 'LineScale 3', transport: 'ble' };

export function createBleHarness(platform = 'android') {
  const clock = new VirtualClock();
  const bluetooth = new FakeBluetoothCentral(clock, platform);
  const context = createTestRuntime({ clock, platform, bluetooth });
  return {
    ...context,
    bluetooth,
    getDeviceState: () => context.runtime.devices.getDevice(IDENTITY.id)?.state,
    getBluetooth: () => context.runtime.bleLink.store.getState(),
  };
}
