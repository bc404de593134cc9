import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import { loadAdapter, loadReactNative } from '../support/loadReactNative';

const CLIENT_ID = -1;
const CONNECTION = { localAddress: '0.0.0.0', remoteAddress: '192.0.2.20' };
const BYTES = Uint8Array.of(1, 2, 255);

/** The library's JavaScript runs against a module that throws for an unknown id, as Android's does. */
function createHarness() {
  const openIds = new Set();
  const assertOpen = id => {
    if (!openIds.has(id)) {
      throw new Error(`IllegalArgumentException: No socket with id ${id}`);
    }
  };
  const native = {
    listen: jest.fn(),
    connect: jest.fn(),
    setNoDelay: assertOpen,
    write: jest.fn(assertOpen),
    end: id => openIds.delete(id),
    destroy: id => openIds.delete(id),
    close: jest.fn(id => {
      assertOpen(id);
      openIds.delete(id);
    }),
  };
  const { DeviceEventEmitter } = loadReactNative('android', {
    TcpSockets: native,
  });
  const emit = (name, event) => DeviceEventEmitter.emit(name, event);
  const { phoneTcpNetwork: tcp } = loadAdapter('network/phoneTcpNetwork');
  return { native, openIds, emit, tcp };
}

async function startServer(onSocket = () => {}) {
  const context = createHarness();
  const result = context.tcp.listen(8765, onSocket);
  const [[serverId]] = context.native.listen.mock.calls;
  context.openIds.add(serverId);
  context.emit('listening', { id: serverId, connection: CONNECTION });
  return { ...context, serverId, server: (await result).server };
}

async function acceptSocket() {
  const onSocket = jest.fn();
  const context = await startServer(onSocket);
  context.openIds.add(CLIENT_ID);
  context.emit('connection', {
    id: context.serverId,
    info: { id: CLIENT_ID, connection: CONNECTION },
  });
  const [[socket]] = onSocket.mock.calls;
  const listener = { onBytes: jest.fn(), onClose: jest.fn() };
  socket.setListener(listener);
  return { ...context, socket, listener };
}

function startConnection() {
  const context = createHarness();
  const onConnect = jest.fn();
  const onClose = jest.fn();
  const socket = context.tcp.connect('192.0.2.30', 4000, onConnect);
  socket.setListener({ onBytes: () => {}, onClose });
  const [[id]] = context.native.connect.mock.calls;
  const completeConnection = () => {
    context.openIds.add(id);
    context.emit('connect', { id, connection: CONNECTION });
  };
  return { ...context, id, socket, onConnect, onClose, completeConnection };
}

describe('a server', () => {
  test.each([
    ['bind failed: EADDRINUSE (Address already in use)', 'portInUse'],
    ['Address already in use', 'portInUse'],
    ['Permission denied', 'failed'],
  ])('reports "%s" as %s', async (error, status) => {
    const { native, emit, tcp } = createHarness();
    const result = tcp.listen(8765, () => {});
    emit('error', { id: native.listen.mock.calls[0][0], error });
    expect(await result).toEqual({ status });
  });

  test('closes natively once', async () => {
    const { native, server } = await startServer();
    server.close();
    server.close();
    expect(native.close).toHaveBeenCalledTimes(1);
  });
});

describe('an accepted socket', () => {
  test('has the address of its peer', async () => {
    const { socket } = await acceptSocket();
    expect(socket.remoteAddress).toBe('192.0.2.20');
  });

  test('delivers received bytes', async () => {
    const { emit, listener } = await acceptSocket();
    emit('data', { id: CLIENT_ID, data: 'AQL/' });
    expect([...listener.onBytes.mock.calls[0][0]]).toEqual([...BYTES]);
  });

  test('writes bytes', async () => {
    const { native, socket } = await acceptSocket();
    socket.write(BYTES);
    expect(native.write).toHaveBeenCalledWith(CLIENT_ID, 'AQL/', 0);
  });

  test.each(['end', 'close', 'error'])(
    'ignores writes after the %s event',
    async eventName => {
      const { native, emit, socket } = await acceptSocket();
      emit(eventName, { id: CLIENT_ID });
      socket.write(BYTES);
      socket.end(BYTES);
      expect(native.write).not.toHaveBeenCalled();
    },
  );

  test('ignores writes after destroy', async () => {
    const { native, socket } = await acceptSocket();
    socket.destroy();
    socket.write(BYTES);
    expect(native.write).not.toHaveBeenCalled();
  });

  test('reports one close for several events', async () => {
    const { emit, listener } = await acceptSocket();
    ['end', 'error', 'close'].forEach(name => emit(name, { id: CLIENT_ID }));
    await flushMicrotasks();
    expect(listener.onClose).toHaveBeenCalledTimes(1);
  });

  test('stays open until its final bytes are written', async () => {
    const { openIds, emit, socket } = await acceptSocket();
    socket.end(BYTES);
    expect(openIds).toContain(CLIENT_ID);
    emit('written', { id: CLIENT_ID, msgId: 0 });
    expect(openIds).not.toContain(CLIENT_ID);
  });

  test('can be destroyed while its final write is stalled', async () => {
    const { openIds, socket } = await acceptSocket();
    socket.end(BYTES);
    socket.destroy();
    expect(openIds).not.toContain(CLIENT_ID);
  });

  test('is congested until 16 KiB of writes complete', async () => {
    const { emit, socket } = await acceptSocket();
    socket.write(new Uint8Array(16 * 1024));
    expect(socket.isCongested()).toBe(true);
    emit('written', { id: CLIENT_ID, msgId: 0 });
    expect(socket.isCongested()).toBe(false);
  });
});

describe('an outgoing socket', () => {
  test('can write once it is connected', () => {
    const { native, socket, onConnect, completeConnection } = startConnection();
    socket.write(BYTES);
    completeConnection();
    socket.write(BYTES);
    expect(onConnect).toHaveBeenCalledTimes(1);
    expect(native.write).toHaveBeenCalledTimes(1);
  });

  test('reports a failed attempt as a close', async () => {
    const { emit, id, onConnect, onClose } = startConnection();
    emit('error', { id, error: 'ECONNREFUSED' });
    await flushMicrotasks();
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onConnect).not.toHaveBeenCalled();
  });

  test('closes a connection that completes after destroy', () => {
    const { openIds, socket, onConnect, completeConnection } =
      startConnection();
    socket.destroy();
    completeConnection();
    expect(openIds.size).toBe(0);
    expect(onConnect).not.toHaveBeenCalled();
  });
});
