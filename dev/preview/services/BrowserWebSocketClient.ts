import type {
  WebSocketConnection,
  WebSocketListener,
} from '../../../src/services/WebSocketClient';
import { FakeWebSocketClient } from '../../fakes/FakeWebSocketClient';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

/** Reaches a sender on loopback through the browser's WebSocket. Every other address stays on the made-up network. */
export class BrowserWebSocketClient extends FakeWebSocketClient {
  override connect(
    url: string,
    listener: WebSocketListener,
  ): WebSocketConnection {
    const { hostname, port } = new URL(url);
    if (!LOOPBACK_HOSTNAMES.includes(hostname)) {
      return super.connect(url, listener);
    }
    // The sender refuses an Origin whose hostname differs from the one dialed.
    const originHostname = LOOPBACK_HOSTNAMES.includes(location.hostname)
      ? location.hostname
      : hostname;
    const socket = new WebSocket(`ws://${originHostname}:${port}`);
    socket.onmessage = ({ data }: MessageEvent<unknown>) => {
      if (typeof data === 'string') {
        listener.onText(data);
      }
    };
    socket.onclose = ({ code }) => listener.onClose(code);
    return {
      close() {
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      },
    };
  }
}
