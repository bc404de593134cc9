import type { Clock } from '../../../services/Clock';
import type { TcpSocket } from '../../../services/TcpNetwork';
import type { Unsubscribe } from '../../../types/Unsubscribe';
import { Emitter } from '../../events/Emitter';
import type { Scheduler } from '../../time/Scheduler';
import { CLOSE_CODES } from './frames';
import { MAX_CLIENT_COUNT, MAX_PENDING_CONNECTION_COUNT } from './limits';
import { ServerConnection } from './ServerConnection';

/** Turns accepted TCP sockets into at most MAX_CLIENT_COUNT WebSocket clients. */
export class WebSocketServer {
  /** The open connections, oldest first. Replaced on each change. */
  clients: readonly ServerConnection[] = [];
  readonly clientChanges = new Emitter();

  private readonly connections = new Set<ServerConnection>();
  private stopTick: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly scheduler: Scheduler,
  ) {}

  acceptSocket(socket: TcpSocket): void {
    const pending = [...this.connections].filter(
      connection => connection.state !== 'open',
    );
    if (pending.length >= MAX_PENDING_CONNECTION_COUNT) {
      pending[0].destroy();
    }
    this.connections.add(
      new ServerConnection(socket, this.clock, connection =>
        this.handleStateChange(connection),
      ),
    );
    this.stopTick ??= this.scheduler.onTick(nowMs =>
      this.connections.forEach(connection => connection.checkDeadlines(nowMs)),
    );
  }

  closeConnections(): void {
    this.connections.forEach(connection =>
      connection.close(CLOSE_CODES.goingAway),
    );
  }

  private handleStateChange(connection: ServerConnection): void {
    if (connection.state === 'open') {
      this.admitClient(connection);
    } else if (this.clients.includes(connection)) {
      this.setClients(this.clients.filter(client => client !== connection));
    }
    if (connection.state === 'closed') {
      this.connections.delete(connection);
    }
    if (this.connections.size === 0) {
      this.stopTick?.();
      this.stopTick = null;
    }
  }

  /** Refuses with a close code, because the WebSocket API hides an HTTP status from its caller. */
  private admitClient(connection: ServerConnection): void {
    if (this.clients.length < MAX_CLIENT_COUNT) {
      this.setClients([...this.clients, connection]);
    } else {
      connection.close(CLOSE_CODES.serverFull);
    }
  }

  private setClients(clients: readonly ServerConnection[]): void {
    this.clients = clients;
    this.clientChanges.emit();
  }
}
