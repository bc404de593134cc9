import { Buffer } from 'buffer';
import { splitPastedAddress } from '../../src/core/repeater/endpointInput';
import {
  FrameDecoder,
  type FrameEvent,
} from '../../src/core/repeater/webSocket/FrameDecoder';
import {
  encodeCloseFrame,
  encodeFrame,
  OPCODES,
} from '../../src/core/repeater/webSocket/frames';
import type { TcpNetwork, TcpSocket } from '../../src/services/TcpNetwork';
import type {
  WebSocketClient,
  WebSocketConnection,
  WebSocketListener,
} from '../../src/services/WebSocketClient';

const ABNORMAL_CLOSURE = 1006;
const MAX_MESSAGE_BYTES = 1024 * 1024;
const HEAD_TERMINATOR = '\r\n\r\n';
/** The sample key of RFC 6455, section 1.3. */
const CLIENT_KEY = 'dGhlIHNhbXBsZSBub25jZQ==';
export const MASK_KEY = Uint8Array.of(0x37, 0xfa, 0x21, 0x3d);

/** The upgrade request that React Native sends, including its `Origin`. */
export function createUpgradeRequest(host: string, port: number): Buffer {
  const lines = [
    'GET / HTTP/1.1',
    `Host: ${host}:${port}`,
    `Origin: http://${host}:${port}`,
    'Upgrade: websocket',
    'Connection: Upgrade',
    `Sec-WebSocket-Key: ${CLIENT_KEY}`,
    'Sec-WebSocket-Version: 13',
  ];
  return Buffer.from(lines.join('\r\n') + HEAD_TERMINATOR);
}

/** Implements RFC 6455 over a TcpNetwork, so that a receiver exercises the real server. */
export class FakeWebSocketClient implements WebSocketClient {
  constructor(private readonly tcp: TcpNetwork) {}

  connect(url: string, listener: WebSocketListener): WebSocketConnection {
    return new ClientConnection(this.tcp, url, listener);
  }
}

class ClientConnection implements WebSocketConnection {
  private readonly socket: TcpSocket;
  private readonly decoder = new FrameDecoder({
    expectsMask: false,
    maxMessageBytes: MAX_MESSAGE_BYTES,
  });
  /** Null after the handshake. */
  private response: Buffer | null = Buffer.alloc(0);
  private isClosed = false;

  constructor(
    tcp: TcpNetwork,
    url: string,
    private readonly listener: WebSocketListener,
  ) {
    const { host, port } = splitPastedAddress({ host: url, port: '80' });
    this.socket = tcp.connect(host, Number(port), () =>
      this.socket.write(createUpgradeRequest(host, Number(port))),
    );
    this.socket.setListener({
      onBytes: bytes => this.handleBytes(bytes),
      onClose: () => this.reportClose(ABNORMAL_CLOSURE),
    });
  }

  close(): void {
    this.isClosed = true;
    this.socket.destroy();
  }

  private handleBytes(bytes: Uint8Array): void {
    if (this.response === null) {
      this.readFrames(bytes);
      return;
    }
    const response = Buffer.concat([this.response, bytes]);
    const headLength = response.indexOf(HEAD_TERMINATOR);
    if (headLength < 0) {
      this.response = response;
    } else if (response.toString().startsWith('HTTP/1.1 101 ')) {
      this.response = null;
      this.readFrames(response.subarray(headLength + HEAD_TERMINATOR.length));
    } else {
      this.socket.destroy();
    }
  }

  private readFrames(bytes: Uint8Array): void {
    this.decoder.addBytes(bytes);
    while (!this.isClosed) {
      const event = this.decoder.readEvent();
      if (event === null) {
        return;
      }
      this.handleEvent(event);
    }
  }

  private handleEvent(event: FrameEvent): void {
    if (event.type === 'text') {
      this.listener.onText(event.text);
    } else if (event.type === 'ping') {
      this.socket.write(encodeFrame(OPCODES.pong, event.payload, MASK_KEY));
    } else if (event.type === 'close' || event.type === 'error') {
      this.reportClose(event.code);
      this.socket.end(encodeCloseFrame(event.code, MASK_KEY));
    }
  }

  private reportClose(code: number): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.listener.onClose(code);
    }
  }
}
