import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import {
  createTestRuntime,
  restartRuntime,
} from '../support/createTestRuntime';

const CELL = { id: 'cell-1', name: 'Cell', transport: 'ble' };

async function restartInBackground() {
  const original = createTestRuntime();
  original.runtime.devices.connect(CELL);
  const appLifecycle = new FakeAppLifecycle();
  appLifecycle.setForeground(false);
  return restartRuntime(original, { appLifecycle });
}

describe('a process that starts in the background', () => {
  test('does not reconnect its devices', async () => {
    const { runtime } = await restartInBackground();

    expect(runtime.devices.listDevices()).toEqual([]);
  });

  test('reconnects its devices when the app is opened', async () => {
    const { runtime, services } = await restartInBackground();

    services.appLifecycle.setForeground(true);

    expect(runtime.devices.getDevice(CELL.id).state).toBe('connecting');
  });
});
