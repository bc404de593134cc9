import type { Clock } from '../../../services/Clock';
import type {
  WebSocketClient,
  WebSocketConnection,
} from '../../../services/WebSocketClient';
import type { ReceiverStatus } from '../../../store/receiverStore';
import type { Endpoint } from '../../../types/endpoint';
import type { SenderMessage } from '../../../types/repeaterProtocol';
import { formatEndpoint } from '../endpointInput';
import { CLOSE_CODES } from '../webSocket/frames';
import { parseMessage } from './parseMessage';
import { SenderClock } from './SenderClock';

const UNREACHABLE_AFTER_MS = 5000;
const RETRY_INTERVAL_MS = 1000;

export type ConnectionStatus = Exclude<ReceiverStatus, 'off'>;

interface ConnectionOptions {
  clock: Clock;
  webSocket: WebSocketClient;
  endpoint: Endpoint;
  /** `sentAtMs` is on the local clock. */
  onMessage(
    message: SenderMessage,
    sentAtMs: number,
    senderClock: SenderClock,
  ): void;
  onStatusChange(status: ConnectionStatus): void;
}

/** Keeps a WebSocket open to one sender, one attempt at a time. */
export class SenderConnection {
  private status: ConnectionStatus = 'connecting';
  private socket: WebSocketConnection | null = null;
  private unreachableAtMs: number;
  /** When to replace the socket, whether it has closed or is silent. */
  private retryAtMs = Infinity;

  constructor(private readonly options: ConnectionOptions) {
    const nowMs = options.clock.getMonotonicMs();
    this.unreachableAtMs = nowMs + UNREACHABLE_AFTER_MS;
    this.openSocket(nowMs);
  }

  checkDeadlines(nowMs: number): void {
    if (this.status === 'removed') {
      return;
    }
    if (nowMs >= this.unreachableAtMs) {
      this.setStatus('unreachable');
    }
    if (nowMs >= this.retryAtMs) {
      this.openSocket(nowMs);
    }
  }

  close(): void {
    this.socket?.close();
    this.socket = null;
  }

  private openSocket(nowMs: number): void {
    const { endpoint, webSocket } = this.options;
    // The sender may have restarted, and its clock with it.
    const senderClock = new SenderClock();
    this.close();
    this.retryAtMs = nowMs + UNREACHABLE_AFTER_MS;
    this.socket = webSocket.connect(`ws://${formatEndpoint(endpoint)}`, {
      onText: text => this.handleText(text, senderClock),
      onClose: code => this.handleClose(code),
    });
  }

  private handleText(text: string, senderClock: SenderClock): void {
    const parsed = parseMessage(text);
    if (parsed === null) {
      return;
    }
    const nowMs = this.options.clock.getMonotonicMs();
    const sentAtMs =
      parsed.sentAtMs === undefined
        ? nowMs
        : senderClock.addMessage(parsed.sentAtMs, nowMs);
    // Counting from the send also replaces a socket whose backlog is that old.
    this.unreachableAtMs = sentAtMs + UNREACHABLE_AFTER_MS;
    this.retryAtMs = this.unreachableAtMs;
    if (nowMs < this.unreachableAtMs) {
      this.setStatus('connected');
    }
    this.options.onMessage(parsed.message, sentAtMs, senderClock);
  }

  private handleClose(code: number): void {
    const nowMs = this.options.clock.getMonotonicMs();
    this.socket = null;
    this.retryAtMs = nowMs + RETRY_INTERVAL_MS;
    if (code === CLOSE_CODES.removed) {
      this.setStatus('removed');
    } else if (code === CLOSE_CODES.serverFull) {
      this.unreachableAtMs = nowMs + UNREACHABLE_AFTER_MS;
      this.setStatus('full');
    } else if (this.status === 'connected') {
      this.setStatus('connecting');
    }
  }

  private setStatus(status: ConnectionStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.options.onStatusChange(status);
    }
  }
}
