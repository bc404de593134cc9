import { phoneWebSocketClient } from '../../../src/adapters/network/phoneWebSocketClient';

function createHarness() {
  // As on Android, `close` has no effect before the socket is open.
  const socket = {
    state: 'connecting',
    close() {
      if (this.state === 'open') {
        this.state = 'closed';
      }
    },
  };
  globalThis.WebSocket = jest.fn(() => socket);
  const listener = { onText: jest.fn(), onClose: jest.fn() };
  const connection = phoneWebSocketClient.connect(
    'ws://192.0.2.10:8765',
    listener,
  );
  return { socket, listener, connection };
}

test('delivers text and drops binary messages', () => {
  const { socket, listener } = createHarness();
  socket.onmessage({ data: new ArrayBuffer(4) });
  socket.onmessage({ data: 'hello' });
  expect(listener.onText.mock.calls).toEqual([['hello']]);
});

test('reports the close code', () => {
  const { socket, listener } = createHarness();
  socket.onclose({ code: 1013 });
  expect(listener.onClose.mock.calls).toEqual([[1013]]);
});

test('reports nothing after close', () => {
  const { socket, listener, connection } = createHarness();
  connection.close();
  socket.onmessage({ data: 'hello' });
  socket.onclose({ code: 1000 });
  expect(listener.onText).not.toHaveBeenCalled();
  expect(listener.onClose).not.toHaveBeenCalled();
});

test('closes a socket that opens after close', () => {
  const { socket, connection } = createHarness();
  connection.close();
  socket.state = 'open';
  socket.onopen();
  expect(socket.state).toBe('closed');
});
