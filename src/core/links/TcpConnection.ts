import type { TcpNetwork, TcpSocket } from '../../services/TcpNetwork';
import {
  LineScaleDriver,
  type DriverOptions,
} from './lineScale/LineScaleDriver';
import { encodeCommand } from './lineScale/protocol';

/**
 * TCP takes minutes to time out an unanswered attempt or a half-open connection.
 * This is under the 5 s retry interval, so that each retry replaces such a socket.
 */
const REOPEN_AFTER_SILENCE_MS = 4000;

interface Options extends Omit<DriverOptions, 'rateHz'> {
  tcp: TcpNetwork;
  host: string;
  port: number;
}

/** The successive sockets to one cell. They never overlap. */
export class TcpConnection {
  readonly driver: LineScaleDriver;
  private socket: TcpSocket | null = null;
  private attemptStartedAtMs = 0;

  constructor(private readonly options: Options) {
    this.driver = new LineScaleDriver({ ...options, rateHz: 640 });
  }

  ensureOpen(): void {
    const silenceMs = this.driver.isOpen()
      ? this.driver.getSilenceMs()
      : this.options.clock.getMonotonicMs() - this.attemptStartedAtMs;
    if (silenceMs >= REOPEN_AFTER_SILENCE_MS) {
      this.detachSocket()?.destroy();
    }
    if (this.socket === null) {
      this.open();
    }
  }

  close(): void {
    if (this.driver.isOpen()) {
      this.detachSocket()?.end(encodeCommand('stopStream'));
    } else {
      this.detachSocket()?.destroy();
    }
  }

  private open(): void {
    const { tcp, host, port, clock } = this.options;
    const socket = tcp.connect(host, port, () => {
      if (this.socket === socket) {
        this.driver.open(bytes => socket.write(bytes));
      }
    });
    this.socket = socket;
    this.attemptStartedAtMs = clock.getMonotonicMs();
    socket.setListener({
      onBytes: bytes => {
        if (this.socket === socket) {
          this.driver.receiveBytes(bytes);
        }
      },
      onClose: () => {
        if (this.socket === socket) {
          this.detachSocket();
        }
      },
    });
  }

  private detachSocket(): TcpSocket | null {
    const { socket } = this;
    this.socket = null;
    this.driver.close();
    return socket;
  }
}
