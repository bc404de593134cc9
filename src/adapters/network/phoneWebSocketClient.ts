import type { WebSocketClient } from '../../services/WebSocketClient';

export const phoneWebSocketClient: WebSocketClient = {
  connect(url, listener) {
    const socket = new WebSocket(url);
    let isClosed = false;
    socket.onopen = () => {
      // Android ignores `close` during the handshake, and the socket would occupy one of the sender's slots.
      if (isClosed) {
        socket.close();
      }
    };
    socket.onmessage = ({ data }) => {
      if (!isClosed && typeof data === 'string') {
        listener.onText(data);
      }
    };
    // A `close` event with code 1006 follows every `error` event.
    socket.onclose = ({ code }) => {
      if (!isClosed) {
        isClosed = true;
        listener.onClose(code);
      }
    };
    return {
      close() {
        isClosed = true;
        socket.close();
      },
    };
  },
};
