import type TcpSockets from 'react-native-tcp-socket';
import type { TcpSocket, TcpSocketListener } from '../../services/TcpNetwork';

/**
 * Tracks the state itself. The library's `destroyed` stays false after the peer
 * closes, and a write in that state crashes the app on Android.
 */
export class PhoneTcpSocket implements TcpSocket {
  private state: 'connecting' | 'open' | 'ending' | 'closed';
  private listener: TcpSocketListener | null = null;

  constructor(
    private readonly socket: TcpSockets.Socket,
    readonly remoteAddress: string,
    onConnect?: () => void,
  ) {
    this.state = socket.pending ? 'connecting' : 'open';
    socket.on('connect', () => {
      if (this.state === 'closed') {
        socket.destroy();
      } else {
        this.state = 'open';
        onConnect?.();
      }
    });
    socket.on('data', bytes => {
      // The library emits strings only after `setEncoding`.
      if (this.state === 'open' && typeof bytes !== 'string') {
        this.listener?.onBytes(bytes);
      }
    });
    socket.on('end', () => this.handleClose());
    socket.on('close', () => this.handleClose());
    socket.on('error', () => this.handleClose());
  }

  setListener(listener: TcpSocketListener): void {
    this.listener = listener;
  }

  write(bytes: Uint8Array): void {
    if (this.state === 'open') {
      this.socket.write(bytes);
    }
  }

  isCongested(): boolean {
    return this.socket.writableNeedDrain;
  }

  end(finalBytes: Uint8Array): void {
    if (this.state === 'open') {
      this.state = 'ending';
      // Only `end` with data waits for queued writes on Android.
      this.socket.end(finalBytes);
    } else if (this.state === 'connecting') {
      this.destroy();
    }
  }

  destroy(): void {
    // Android ignores the one `destroy` call that the library allows if the attempt is still
    // queued. A pending attempt is therefore left to time out, or destroyed on `connect`.
    if (this.state === 'open' || this.state === 'ending') {
      this.socket.destroy();
    }
    this.handleClose();
  }

  private handleClose(): void {
    if (this.state !== 'closed') {
      this.state = 'closed';
      // Deferred, so that the caller of `destroy` is not re-entered.
      void Promise.resolve().then(() => this.listener?.onClose());
    }
  }
}
