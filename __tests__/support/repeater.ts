import { FakeWebSocketClient } from '../../dev/fakes/FakeWebSocketClient';
import { flushMicrotasks } from '../../dev/fakes/VirtualClock';
import { DEFAULT_REPEATER_PORT } from '../../src/types/repeater';
import {
  createTestRuntime,
  grantOptions,
  type TestRuntime,
} from './createTestRuntime';

let lastHostNumber = 100;

function createHost({ services }: TestRuntime) {
  return services.tcp.createHost(`192.0.2.${++lastHostNumber}`);
}

export function getSenderEndpoint({ services }: TestRuntime) {
  return { host: services.tcp.address, port: DEFAULT_REPEATER_PORT };
}

export async function startSender(phone = createTestRuntime()) {
  await grantOptions(phone, 'wifi', 'pro');
  await phone.runtime.repeater.startSender(DEFAULT_REPEATER_PORT);
  return phone;
}

/** A second phone on the same network and clock. */
export function createNearbyPhone(phone: TestRuntime) {
  return createTestRuntime({ clock: phone.clock, tcp: createHost(phone) });
}

/** Returns after the one second in which a receiver must show the sender's devices. */
export async function startReceiver(sender: TestRuntime) {
  const phone = createNearbyPhone(sender);
  phone.runtime.repeater.startReceiver(getSenderEndpoint(sender));
  await phone.clock.advanceAsync(1000);
  return {
    ...phone,
    getState: () => phone.runtime.repeater.receiver.store.getState(),
    listAlerts: () => phone.runtime.alerts.store.getState().alerts,
  };
}

/** A bare client that records each message, with the time of its arrival as `receivedAtMs`. */
export async function connectRecorder(sender: TestRuntime) {
  const host = createHost(sender);
  const messages = [];
  const closeCodes: number[] = [];
  new FakeWebSocketClient(host).connect(
    `ws://${sender.services.tcp.address}:${DEFAULT_REPEATER_PORT}`,
    {
      onText: text =>
        messages.push({
          ...JSON.parse(text),
          receivedAtMs: sender.clock.getMonotonicMs(),
        }),
      onClose: code => closeCodes.push(code),
    },
  );
  await flushMicrotasks();
  return { messages, closeCodes, socket: host.listSockets()[0] };
}
