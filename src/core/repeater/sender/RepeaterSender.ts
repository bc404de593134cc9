import type { Services } from '../../../services/Services';
import type { ListenResult, TcpServer } from '../../../services/TcpNetwork';
import {
  createSenderStore,
  type SenderClient,
} from '../../../store/senderStore';
import type { Unsubscribe } from '../../../types/Unsubscribe';
import type { Scheduler } from '../../time/Scheduler';
import { CLOSE_CODES } from '../webSocket/frames';
import type { ServerConnection } from '../webSocket/ServerConnection';
import { WebSocketServer } from '../webSocket/WebSocketServer';
import { Broadcaster } from './Broadcaster';
import type { MessageSources } from './MessageBuilder';
import { MessageSchedule } from './MessageSchedule';

const REOPEN_INTERVAL_MS = 1000;

export type ListenStatus = ListenResult['status'] | 'canceled';

export interface SenderDependencies extends MessageSources {
  scheduler: Scheduler;
  services: Pick<Services, 'appLifecycle' | 'networkInfo' | 'platform' | 'tcp'>;
}

/** Everything that belongs to one start of the sender. */
interface Session {
  readonly port: number;
  readonly subscriptions: Unsubscribe[];
  listener: TcpServer | null;
  isOpeningListener: boolean;
}

/** Listens for receivers and streams to them. */
export class RepeaterSender {
  readonly store = createSenderStore();
  private readonly server: WebSocketServer;
  private readonly broadcaster: Broadcaster;
  private clients = new Map<ServerConnection, SenderClient>();
  private lastClientId = 0;
  private session: Session | null = null;

  constructor(private readonly dependencies: SenderDependencies) {
    const { clock, scheduler, services } = dependencies;
    this.server = new WebSocketServer(clock, scheduler);
    this.broadcaster = new Broadcaster(new MessageSchedule(dependencies));
    this.server.clientChanges.subscribe(() => this.publishClients());
    services.networkInfo.onIpAddressChange(ipAddress =>
      this.store.setState({ ipAddress }),
    );
    services.appLifecycle.onChange(isForeground => {
      // iOS reclaims the listener of a suspended app without reporting it.
      if (isForeground && services.platform === 'ios') {
        this.recreateListener();
      }
    });
  }

  async start(port: number): Promise<ListenStatus> {
    const { scheduler } = this.dependencies;
    this.stop();
    const session: Session = {
      port,
      listener: null,
      isOpeningListener: false,
      subscriptions: [
        scheduler.onTick(nowMs =>
          this.broadcaster.sendNextMessage(this.server.clients, nowMs),
        ),
        scheduler.runEvery(REOPEN_INTERVAL_MS, () => {
          if (!session.listener && !session.isOpeningListener) {
            void this.openListener(session);
          }
        }),
      ],
    };
    this.session = session;
    this.store.setState({ status: 'starting' });
    const status = await this.openListener(session);
    if (status !== 'listening' && this.session === session) {
      this.stop();
    }
    return status;
  }

  stop(): void {
    this.session?.subscriptions.forEach(unsubscribe => unsubscribe());
    this.session?.listener?.close();
    this.session = null;
    this.server.closeConnections();
    this.store.setState({ status: 'off' });
  }

  /** The client's receiver does not reconnect until its user asks it to. */
  removeClient(clientId: number): void {
    this.clients.forEach((client, connection) => {
      if (client.id === clientId) {
        connection.close(CLOSE_CODES.removed);
      }
    });
  }

  private recreateListener(): void {
    const { session } = this;
    if (session?.listener) {
      session.listener.close();
      session.listener = null;
      this.store.setState({ status: 'reopening' });
      void this.openListener(session);
    }
  }

  private async openListener(session: Session): Promise<ListenStatus> {
    session.isOpeningListener = true;
    const result = await this.dependencies.services.tcp.listen(
      session.port,
      socket =>
        this.session === session
          ? this.server.acceptSocket(socket)
          : socket.destroy(),
    );
    session.isOpeningListener = false;
    const listener = result.status === 'listening' ? result.server : null;
    if (this.session !== session) {
      listener?.close();
      return 'canceled';
    }
    if (listener) {
      session.listener = listener;
      this.store.setState({ status: 'listening' });
    }
    return result.status;
  }

  private publishClients(): void {
    this.clients = new Map(
      this.server.clients.map(connection => [
        connection,
        this.clients.get(connection) ?? {
          id: ++this.lastClientId,
          address: connection.remoteAddress,
          connectedAt: this.dependencies.clock.getWallTimeMs(),
        },
      ]),
    );
    this.store.setState({ clients: [...this.clients.values()] });
  }
}
