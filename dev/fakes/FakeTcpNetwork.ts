import type { Clock } from '../../src/services/Clock';
import type {
  ListenResult,
  TcpNetwork,
  TcpSocket,
} from '../../src/services/TcpNetwork';
import type { Unsubscribe } from '../../src/types/Unsubscribe';
import { FakeLan, type Packet } from './FakeLan';
import { FakeTcpSocket } from './FakeTcpSocket';

/** In 192.0.2.0/24, which RFC 5737 reserves for documentation. */
export const DEFAULT_FAKE_ADDRESS = '192.0.2.10';

type Route = Omit<Packet, 'body'>;
type SocketHandler = (socket: TcpSocket) => void;

/**
 * One host on an in-memory network. A connection opens in a microtask; after
 * that, a write reaches the peer synchronously. A closed port refuses a
 * connection, and an unknown or offline host never answers.
 */
export class FakeTcpNetwork implements TcpNetwork {
  /** Makes `listen` fail for a reason other than a port in use. */
  shouldFailListen = false;

  private readonly servers = new Map<number, SocketHandler>();
  private readonly sockets = new Map<string, FakeTcpSocket>();
  private connectionCount = 0;

  constructor(
    readonly address: string = DEFAULT_FAKE_ADDRESS,
    protected readonly lan: FakeLan = new FakeLan(),
  ) {
    lan.addHost(address, packet => this.handlePacket(packet));
  }

  /** Adds a host to the same network, such as a second phone or a WiFi cell. */
  createHost(address: string): FakeTcpNetwork {
    return new FakeTcpNetwork(address, this.lan);
  }

  isOnline(): boolean {
    return this.lan.isOnline(this.address);
  }

  /** Going offline closes nothing: peers only stop receiving. */
  setOnline(isOnline: boolean): void {
    this.lan.setOnline(this.address, isOnline);
  }

  /** The open sockets of this host, oldest first. */
  listSockets(): FakeTcpSocket[] {
    return [...this.sockets.values()];
  }

  /** Closes the listeners without telling their owners, as iOS does to a suspended app. */
  discardListeners(): void {
    this.servers.clear();
  }

  /** Makes each socket of this host receive one joined chunk per `intervalMs`. */
  batchReads(clock: Clock, intervalMs: number): Unsubscribe {
    let readAtMs = clock.getMonotonicMs() + intervalMs;
    const stopTick = clock.onTick(() => {
      if (clock.getMonotonicMs() >= readAtMs) {
        readAtMs = clock.getMonotonicMs() + intervalMs;
        this.listSockets().forEach(socket => socket.resumeReading());
      }
      this.listSockets().forEach(socket => socket.pauseReading());
    });
    return () => {
      stopTick();
      this.listSockets().forEach(socket => socket.resumeReading());
    };
  }

  async listen(port: number, onSocket: SocketHandler): Promise<ListenResult> {
    if (this.shouldFailListen) {
      return { status: 'failed' };
    }
    if (this.servers.has(port)) {
      return { status: 'portInUse' };
    }
    this.servers.set(port, onSocket);
    const close = (): void => {
      if (this.servers.get(port) === onSocket) {
        this.servers.delete(port);
      }
    };
    return { status: 'listening', server: { close } };
  }

  connect(host: string, port: number, onConnect: () => void): FakeTcpSocket {
    const route: Route = {
      source: this.address,
      destination: host,
      connectionId: `${this.address}#${++this.connectionCount}`,
      isFromClient: true,
    };
    const socket = this.addSocket(route, onConnect);
    void Promise.resolve().then(() => {
      if (!socket.isClosed) {
        this.lan.sendPacket({ ...route, body: { kind: 'connect', port } });
      }
    });
    return socket;
  }

  private handlePacket(packet: Packet): void {
    const { body } = packet;
    const route: Route = {
      source: this.address,
      destination: packet.source,
      connectionId: packet.connectionId,
      isFromClient: !packet.isFromClient,
    };
    if (body.kind !== 'connect') {
      this.sockets.get(getSocketKey(route))?.handlePacket(body);
      return;
    }
    const onSocket = this.servers.get(body.port);
    const kind = onSocket ? 'accept' : 'close';
    this.lan.sendPacket({ ...route, body: { kind } });
    onSocket?.(this.addSocket(route));
  }

  private addSocket(route: Route, onConnect?: () => void): FakeTcpSocket {
    const key = getSocketKey(route);
    const socket = new FakeTcpSocket({
      remoteAddress: route.destination,
      sendPacket: body => this.lan.sendPacket({ ...route, body }),
      onConnect,
      onRelease: () => this.sockets.delete(key),
    });
    this.sockets.set(key, socket);
    return socket;
  }
}

/** A host that connects to itself holds both ends of one connection. */
function getSocketKey({ connectionId, isFromClient }: Route): string {
  return `${connectionId}/${isFromClient ? 'client' : 'server'}`;
}
