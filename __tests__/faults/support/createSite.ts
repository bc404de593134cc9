import { createFakeWatch } from '../../../dev/fakes/createFakeWatch';
import { FakeBluetoothCentral } from '../../../dev/fakes/FakeBluetoothCentral';
import { VirtualClock } from '../../../dev/fakes/VirtualClock';
import { saveSum } from '../../support/calculations';
import { connectFakeCell, connectFakeWifiCell } from '../../support/cells';
import {
  createTestRuntime,
  grantOptions,
} from '../../support/createTestRuntime';
import { getSenderEndpoint, startSender } from '../../support/repeater';
import { Oracle } from './Oracle';

export type Site = Awaited<ReturnType<typeof createSite>>;

export const SUM_THRESHOLD_KN = 9.5;
const INITIAL_RULE = {
  threshold: 4.5,
  direction: 'above',
  basis: 'gross',
  enabled: true,
} as const;

/**
 * A phone with five cells for its four slots and an alarm on the sum of slots 1
 * and 2. A watch and a receiver observe it on a clock of their own, so they
 * keep running while the phone is suspended.
 */
export async function createSite(platform: 'android' | 'ios') {
  const clock = new VirtualClock();
  const bluetooth = new FakeBluetoothCentral(clock, platform);
  const phone = createTestRuntime({ clock, platform, bluetooth });
  const { runtime, services } = phone;
  await grantOptions(phone, 'multilog');
  await startSender(phone);
  const sumId = saveSum(phone);
  const sumRule = runtime.alarms.addRule(sumId, {
    threshold: SUM_THRESHOLD_KN,
  });

  const wifiCell = await connectFakeWifiCell(phone);
  const cells = [
    wifiCell,
    await connectFakeCell(phone),
    await connectFakeCell(phone),
    await connectFakeCell(phone),
    await connectFakeCell(phone),
  ];
  const oracle = new Oracle(() => clock.getMonotonicMs());
  for (const cell of cells) {
    const sendForces = cell.sendForces.bind(cell);
    cell.sendForces = forcesKn => {
      // A cell holds one force between two actions, so one frame stands for its batch.
      oracle.addFrame(
        cell.id,
        runtime.devices.getDevice(cell.id).slot,
        forcesKn[0],
      );
      sendForces(forcesKn);
    };
    const { id } = runtime.alarms.addRule(cell.id, INITIAL_RULE);
    oracle.saveRule(id, { ...INITIAL_RULE, targetId: cell.id });
  }
  await clock.advanceAsync(1500);

  const observerClock = new VirtualClock();
  const watch = createFakeWatch({ ...services, clock: observerClock });
  watch.appLifecycle.setForeground(true);
  const receiver = createTestRuntime({
    clock: observerClock,
    tcp: services.tcp.createHost('192.0.2.99'),
  });
  receiver.runtime.repeater.startReceiver(getSenderEndpoint(phone));

  return {
    ...phone,
    cells,
    wifiCell,
    sumId,
    sumRule,
    oracle,
    observerClock,
    watch,
    receiver,
  };
}
