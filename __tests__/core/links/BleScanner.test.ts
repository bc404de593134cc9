import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import { createBleHarness, IDENTITY } from '../../support/createBleHarness';

describe.each(['android', 'ios'])('scanning on %s', platform => {
  test('a fresh install shows no prompt before the first scan', async () => {
    const { runtime, services, clock, bluetooth } = createBleHarness(platform);
    runtime.bleLink.scanIfPermitted();
    services.appLifecycle.setForeground(false);
    services.appLifecycle.setForeground(true);
    await clock.advanceAsync(1000);
    expect(bluetooth.hasShownPrompt).toBe(false);
  });

  test('lists cells and updates their signal strength', async () => {
    const { runtime, clock, bluetooth, getBluetooth } =
      createBleHarness(platform);
    const peripheral = bluetooth.addCell(IDENTITY.id);
    runtime.bleLink.scan();
    await flushMicrotasks();
    peripheral.rssiDbm = -85;
    await clock.advanceAsync(1000);
    expect(getBluetooth().nearbyCells).toEqual([{ ...IDENTITY, rssiDbm: -85 }]);
  });

  test('repeated scans stay within the limit on starts', async () => {
    const { runtime, clock, getBluetooth } = createBleHarness(platform);
    for (let count = 0; count < 10; count++) {
      runtime.bleLink.scan();
      await clock.advanceAsync(1000);
    }
    expect(getBluetooth()).toMatchObject({
      isScanning: true,
      scanFailure: null,
    });
  });

  test('a scan ends after 15 s and keeps its results', async () => {
    const { runtime, clock, bluetooth, getBluetooth } =
      createBleHarness(platform);
    bluetooth.addCell(IDENTITY.id);
    runtime.bleLink.scan();
    await clock.advanceAsync(15_000);
    expect(getBluetooth()).toMatchObject({
      isScanning: false,
      nearbyCells: [IDENTITY],
    });
  });

  test('a scan ends when the app leaves the foreground', async () => {
    const { runtime, services, getBluetooth } = createBleHarness(platform);
    runtime.bleLink.scan();
    await flushMicrotasks();
    services.appLifecycle.setForeground(false);
    expect(getBluetooth().isScanning).toBe(false);
  });

  test('a denied scan starts once permission is granted in Settings', async () => {
    const { runtime, services, bluetooth, getBluetooth } =
      createBleHarness(platform);
    bluetooth.setPermissionGranted(false);
    runtime.bleLink.scan();
    await flushMicrotasks();
    expect(getBluetooth()).toMatchObject({
      state: 'unauthorized',
      isScanning: false,
    });
    services.appLifecycle.setForeground(false);
    bluetooth.setPermissionGranted(true);
    services.appLifecycle.setForeground(true);
    await flushMicrotasks();
    expect(getBluetooth()).toMatchObject({ state: 'on', isScanning: true });
  });
});
