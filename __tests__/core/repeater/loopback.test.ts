import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket, WebSocketServer } from 'ws';
import { FakeWebSocketClient } from '../../../dev/fakes/FakeWebSocketClient';
import {
  LOOPBACK_ADDRESS,
  NodeTcpNetwork,
} from '../../../dev/node/NodeTcpNetwork';
import { startSteadySimulators } from '../../support/cells';
import {
  createTestRuntime,
  grantOptions,
} from '../../support/createTestRuntime';

// Real sockets on a virtual clock.

const MAX_WAIT_TICK_COUNT = 400;

let phone, tcp, cleanups;

beforeEach(() => {
  tcp = new NodeTcpNetwork();
  phone = createTestRuntime({ tcp, webSocket: new FakeWebSocketClient(tcp) });
  cleanups = [() => phone.runtime.repeater.stop()];
});

afterEach(() => cleanups.forEach(cleanup => cleanup()));

async function waitUntil(isDone) {
  for (let tick = 0; !isDone(); tick++) {
    if (tick === MAX_WAIT_TICK_COUNT) {
      throw new Error(`Timed out waiting for ${isDone}`);
    }
    phone.clock.advance(50);
    await sleep(2);
  }
}

describe('the sender with the ws client', () => {
  beforeEach(async () => {
    await grantOptions(phone, 'wifi');
    startSteadySimulators(phone, 1, 2, 3, 4);
    await phone.runtime.repeater.startSender(0);
  });

  const countClients = () =>
    phone.runtime.repeater.sender.store.getState().clients.length;

  function createSocket(options = {}) {
    return new WebSocket(`ws://${LOOPBACK_ADDRESS}:${tcp.boundPort}`, options);
  }

  async function connectClient() {
    const socket = createSocket();
    const messages = [];
    socket.on('message', data => messages.push(JSON.parse(data)));
    const closeCode = once(socket, 'close').then(([code]) => code);
    cleanups.push(() => socket.terminate());
    await once(socket, 'open');
    return { socket, messages, closeCode };
  }

  async function connectFourClients() {
    return Promise.all(Array.from({ length: 4 }, connectClient));
  }

  test('streams hello and then frames with any name', async () => {
    phone.runtime.devices.rename('sim-2', 'Süd 🏗');
    const { messages } = await connectClient();
    await waitUntil(() => messages.length >= 6);
    expect(messages[0]).toEqual({ type: 'hello' });
    expect(messages).toContainEqual(
      expect.objectContaining({ type: 'frame', name: 'Süd 🏗', force: 2 }),
    );
  });

  test('answers a ping with its payload', async () => {
    const { socket } = await connectClient();
    socket.ping('payload');
    expect(String((await once(socket, 'pong'))[0])).toBe('payload');
  });

  test('accepts a fragmented message with a ping inside', async () => {
    const { socket, closeCode } = await connectClient();
    socket.send('first', { fin: false });
    socket.ping();
    socket.send('x'.repeat(200), { fin: false });
    socket.send('last');
    socket.close(1000);
    expect(await closeCode).toBe(1000);
  });

  test('echoes the close code', async () => {
    const { socket, closeCode } = await connectClient();
    socket.close(3210, 'done');
    expect(await closeCode).toBe(3210);
  });

  test('closes with 1009 on a message over the limit', async () => {
    const { socket, closeCode } = await connectClient();
    socket.send('x'.repeat(1025));
    expect(await closeCode).toBe(1009);
  });

  test('refuses a foreign origin', async () => {
    const socket = createSocket({ origin: 'https://site.example' });
    expect((await once(socket, 'error'))[0].message).toContain('403');
  });

  test('refuses a fifth client', async () => {
    await connectFourClients();
    const fifth = await connectClient();
    expect(await fifth.closeCode).toBe(4001);
    expect(fifth.messages).toEqual([]);
    expect(countClients()).toBe(4);
  });

  test('gives a freed connection to the next client', async () => {
    const [first] = await connectFourClients();
    first.socket.terminate();
    await waitUntil(() => countClients() === 3);
    const { messages } = await connectClient();
    await waitUntil(() => messages.length > 0);
    expect(messages[0]).toEqual({ type: 'hello' });
  });

  test('drops a stalled reader and keeps streaming to the other', async () => {
    const [stalled, reader] = [await connectClient(), await connectClient()];
    stalled.socket.pause();
    await waitUntil(() => countClients() === 1);
    await waitUntil(() => reader.messages.length > 150);
    const times = reader.messages.slice(1).map(({ sentAtMs }) => sentAtMs);
    expect(times).toEqual(times.map((_, index) => times[0] + index * 50));
  });

  test('reports a port in use', async () => {
    const other = createTestRuntime({ tcp: new NodeTcpNetwork() });
    await grantOptions(other, 'wifi');
    expect(await other.runtime.repeater.startSender(tcp.boundPort)).toBe(
      'portInUse',
    );
  });
});

describe('the receiver with a ws server that sends only the required fields', () => {
  let server;
  const getState = () => phone.runtime.repeater.receiver.store.getState();

  beforeEach(async () => {
    server = new WebSocketServer({ host: LOOPBACK_ADDRESS, port: 0 });
    cleanups.push(() => server.close());
    server.on('connection', socket => {
      socket.send('{"type":"hello"}');
      socket.send(
        '{"type":"frame","deviceId":"d1","t":1718000000000,"force":3.21,"battery":87,"flags":0}',
      );
    });
    await once(server, 'listening');
    const { port } = server.address();
    phone.runtime.repeater.startReceiver({ host: LOOPBACK_ADDRESS, port });
    await waitUntil(() => getState().devices.length > 0);
  });

  test('shows the device', () => {
    expect(getState().devices).toMatchObject([
      {
        device: { name: 'd1', slot: 1, state: 'connected' },
        value: { freshness: 'live', lastValue: 3.21, batteryPct: 87 },
      },
    ]);
  });

  test('reports the silent server as unreachable', () => {
    phone.clock.advance(5000);
    expect(getState().status).toBe('unreachable');
  });

  test('reconnects after the server drops it', async () => {
    server.clients.forEach(socket => socket.terminate());
    await waitUntil(() => getState().status === 'connecting');
    await waitUntil(() => getState().status === 'connected');
    expect(server.clients.size).toBe(1);
  });
});
