import type { Clock } from '../../../services/Clock';
import type { TcpSocket } from '../../../services/TcpNetwork';
import { ClientWatchdog } from './ClientWatchdog';
import { FrameDecoder, type FrameEvent } from './FrameDecoder';
import { CLOSE_CODES, encodeCloseFrame, encodeFrame, OPCODES } from './frames';
import { HandshakeParser } from './handshake';
import {
  CLOSE_TIMEOUT_MS,
  HANDSHAKE_TIMEOUT_MS,
  MAX_CLIENT_MESSAGE_BYTES,
} from './limits';

/** `closing` waits for the client's close frame. `ending` waits for the last bytes to leave. */
type ConnectionState = 'opening' | 'open' | 'closing' | 'ending' | 'closed';

const PING_FRAME = encodeFrame(OPCODES.ping, new Uint8Array(0));

/** The server's end of one WebSocket. It validates what the client sends and discards every message. */
export class ServerConnection {
  state: ConnectionState = 'opening';
  readonly remoteAddress: string;

  private readonly handshake = new HandshakeParser();
  private readonly watchdog = new ClientWatchdog();
  private readonly decoder = new FrameDecoder({
    expectsMask: true,
    maxMessageBytes: MAX_CLIENT_MESSAGE_BYTES,
  });
  /** Ends every state but `open`. */
  private deadlineMs: number;

  constructor(
    private readonly socket: TcpSocket,
    private readonly clock: Clock,
    private readonly onStateChange: (connection: ServerConnection) => void,
  ) {
    this.remoteAddress = socket.remoteAddress;
    this.deadlineMs = clock.getMonotonicMs() + HANDSHAKE_TIMEOUT_MS;
    socket.setListener({
      onBytes: bytes => this.handleBytes(bytes),
      onClose: () => this.setState('closed'),
    });
  }

  isCongested(): boolean {
    return this.socket.isCongested();
  }

  sendFrame(frame: Uint8Array): void {
    if (this.state === 'open') {
      this.socket.write(frame);
    }
  }

  /** Waits for the client's answer, because a client library may report an earlier TCP close as an error without `code`. */
  close(code: number): void {
    if (this.state === 'open') {
      this.setState('closing');
      this.socket.write(encodeCloseFrame(code));
    } else if (this.state === 'opening') {
      this.destroy();
    }
  }

  destroy(): void {
    this.setState('closed');
    this.socket.destroy();
  }

  checkDeadlines(nowMs: number): void {
    if (this.state !== 'open') {
      if (nowMs >= this.deadlineMs) {
        this.destroy();
      }
      return;
    }
    this.watchdog.recordCongestion(this.isCongested(), nowMs);
    if (this.watchdog.isStalled(nowMs)) {
      this.destroy();
    } else if (this.watchdog.isPingDue(nowMs)) {
      this.watchdog.recordPing(nowMs);
      this.sendFrame(PING_FRAME);
    }
  }

  private handleBytes(bytes: Uint8Array): void {
    if (this.state === 'opening') {
      this.readHandshake(bytes);
    } else if (this.isReadingFrames()) {
      this.readFrames(bytes);
    }
  }

  private readHandshake(bytes: Uint8Array): void {
    const result = this.handshake.addBytes(bytes);
    if (result.status === 'refused') {
      this.endSocket(result.response);
    } else if (result.status === 'accepted') {
      this.socket.write(result.response);
      this.setState('open');
      this.readFrames(result.remainder);
    }
  }

  private readFrames(bytes: Uint8Array): void {
    this.watchdog.countBytes(bytes.length, this.clock.getMonotonicMs());
    this.decoder.addBytes(bytes);
    while (this.isReadingFrames()) {
      if (this.watchdog.isFlooding()) {
        this.finishClose(CLOSE_CODES.policyViolation);
        return;
      }
      const event = this.decoder.readEvent();
      if (event === null) {
        return;
      }
      this.watchdog.countFrame();
      this.handleEvent(event);
    }
  }

  private handleEvent(event: FrameEvent): void {
    if (event.type === 'ping') {
      this.sendFrame(encodeFrame(OPCODES.pong, event.payload));
    } else if (event.type === 'pong') {
      this.watchdog.recordPong();
    } else if (event.type === 'close' || event.type === 'error') {
      this.finishClose(event.code);
    }
  }

  private isReadingFrames(): boolean {
    return this.state === 'open' || this.state === 'closing';
  }

  private finishClose(code: number): void {
    if (this.state === 'open') {
      this.endSocket(encodeCloseFrame(code));
    } else {
      this.destroy();
    }
  }

  private endSocket(finalBytes: Uint8Array): void {
    this.setState('ending');
    this.socket.end(finalBytes);
  }

  private setState(state: ConnectionState): void {
    if (this.state !== 'closed') {
      this.state = state;
      this.deadlineMs = this.clock.getMonotonicMs() + CLOSE_TIMEOUT_MS;
      this.onStateChange(this);
    }
  }
}
