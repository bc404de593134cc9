import { Buffer } from 'buffer';
import type {
  TcpSocket,
  TcpSocketListener,
} from '../../src/services/TcpNetwork';
import type { PacketBody } from './FakeLan';

/** The high-water mark of react-native-tcp-socket. */
const CONGESTION_BYTE_COUNT = 16 * 1024;

interface SocketOptions {
  remoteAddress: string;
  sendPacket(body: PacketBody): void;
  onConnect?(): void;
  onRelease(): void;
}

/** One end of an in-memory connection. */
export class FakeTcpSocket implements TcpSocket {
  readonly remoteAddress: string;
  isClosed = false;

  private listener: TcpSocketListener | null = null;
  private unacknowledgedByteCount = 0;
  /** Null while the socket reads normally. */
  private unreadChunks: Uint8Array[] | null = null;

  constructor(private readonly options: SocketOptions) {
    this.remoteAddress = options.remoteAddress;
  }

  setListener(listener: TcpSocketListener): void {
    this.listener = listener;
  }

  write(bytes: Uint8Array): void {
    if (!this.isClosed) {
      this.unacknowledgedByteCount += bytes.length;
      this.options.sendPacket({ kind: 'data', bytes: new Uint8Array(bytes) });
    }
  }

  isCongested(): boolean {
    return this.unacknowledgedByteCount >= CONGESTION_BYTE_COUNT;
  }

  end(finalBytes: Uint8Array): void {
    this.write(finalBytes);
    this.destroy();
  }

  destroy(): void {
    if (!this.isClosed) {
      this.release();
      this.options.sendPacket({ kind: 'close' });
      void Promise.resolve().then(() => this.listener?.onClose());
    }
  }

  /** Stalls this reader. The peer becomes congested as its writes accumulate. */
  pauseReading(): void {
    this.unreadChunks ??= [];
  }

  /** Delivers the buffered bytes as one chunk. */
  resumeReading(): void {
    const chunks = this.unreadChunks ?? [];
    this.unreadChunks = null;
    if (chunks.length > 0 && !this.isClosed) {
      this.readBytes(Buffer.concat(chunks));
    }
  }

  handlePacket(body: PacketBody): void {
    switch (body.kind) {
      case 'accept':
        this.options.onConnect?.();
        break;
      case 'data':
        this.readBytes(body.bytes);
        break;
      case 'acknowledge':
        this.unacknowledgedByteCount -= body.byteCount;
        break;
      case 'close':
        this.release();
        this.listener?.onClose();
        break;
    }
  }

  private readBytes(bytes: Uint8Array): void {
    if (this.unreadChunks) {
      this.unreadChunks.push(bytes);
      return;
    }
    this.listener?.onBytes(bytes);
    this.options.sendPacket({ kind: 'acknowledge', byteCount: bytes.length });
  }

  private release(): void {
    this.isClosed = true;
    this.options.onRelease();
  }
}
