export type PacketBody =
  | { kind: 'connect'; port: number }
  | { kind: 'accept' }
  | { kind: 'data'; bytes: Uint8Array }
  | { kind: 'acknowledge'; byteCount: number }
  | { kind: 'close' };

export interface Packet {
  source: string;
  destination: string;
  connectionId: string;
  /** True when the side that opened the connection sent the packet. */
  isFromClient: boolean;
  body: PacketBody;
}

type PacketHandler = (packet: Packet) => void;

/** Carries packets between the hosts of an in-memory network, in order. */
export class FakeLan {
  /** Receives each packet whose destination is not on this network. Without it they are lost. */
  gateway: PacketHandler | null = null;

  private readonly hosts = new Map<string, PacketHandler>();
  private readonly offlineAddresses = new Set<string>();
  private readonly queue: Packet[] = [];
  private heldPackets: Packet[] = [];
  private isDelivering = false;

  /** Replaces any host with the same address. */
  addHost(address: string, handlePacket: PacketHandler): void {
    this.hosts.set(address, handlePacket);
  }

  isOnline(address: string): boolean {
    return !this.offlineAddresses.has(address);
  }

  /** The packets of an offline host arrive when it returns, as after TCP's retransmissions. */
  setOnline(address: string, isOnline: boolean): void {
    if (!isOnline) {
      this.offlineAddresses.add(address);
      return;
    }
    this.offlineAddresses.delete(address);
    this.queue.push(...this.heldPackets);
    this.heldPackets = [];
    this.deliverQueue();
  }

  /** Delivers before it returns, unless it is called by a handler of an earlier packet. */
  sendPacket(packet: Packet): void {
    this.queue.push(packet);
    this.deliverQueue();
  }

  private deliverQueue(): void {
    if (this.isDelivering) {
      return;
    }
    this.isDelivering = true;
    try {
      for (let next = this.queue.shift(); next; next = this.queue.shift()) {
        this.deliverPacket(next);
      }
    } finally {
      this.isDelivering = false;
    }
  }

  private deliverPacket(packet: Packet): void {
    if (this.isOnline(packet.source) && this.isOnline(packet.destination)) {
      (this.hosts.get(packet.destination) ?? this.gateway)?.(packet);
    } else {
      this.heldPackets.push(packet);
    }
  }
}
