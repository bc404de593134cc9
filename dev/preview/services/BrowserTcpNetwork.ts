import { FakeLan, type Packet } from '../../fakes/FakeLan';
import { FakeTcpNetwork } from '../../fakes/FakeTcpNetwork';

const CHANNEL_NAME = 'tautline-preview-network';
const ADDRESS_KEY = 'tautline-preview-address';
/** Tabs take 192.0.2.100 to 192.0.2.254. The lower addresses are for fake cells. */
const FIRST_HOST_NUMBER = 100;
const HOST_NUMBER_COUNT = 155;

/**
 * Makes each preview tab a phone with a made-up address. Packets for another
 * tab cross a BroadcastChannel, so nothing reaches a real socket.
 */
export class BrowserTcpNetwork extends FakeTcpNetwork {
  constructor() {
    super(claimTabAddress(), new FakeLan());
    const channel = new BroadcastChannel(CHANNEL_NAME);
    this.lan.gateway = packet => channel.postMessage(packet);
    channel.onmessage = ({ data: packet }: MessageEvent<Packet>) => {
      if (packet.destination === this.address) {
        this.lan.sendPacket(packet);
      }
    };
    // A phone's system closes the sockets of an app that ends.
    window.addEventListener('pagehide', () => {
      this.listSockets().forEach(socket => socket.destroy());
      sessionStorage.setItem(ADDRESS_KEY, this.address);
    });
  }
}

/** A reload keeps the address. It is stored only while the page is unloaded, so a duplicated tab gets another. */
function claimTabAddress(): string {
  const addressBeforeReload = sessionStorage.getItem(ADDRESS_KEY);
  sessionStorage.removeItem(ADDRESS_KEY);
  if (addressBeforeReload !== null) {
    return addressBeforeReload;
  }
  const tabCount = Number(localStorage.getItem(ADDRESS_KEY));
  localStorage.setItem(ADDRESS_KEY, String(tabCount + 1));
  return `192.0.2.${FIRST_HOST_NUMBER + (tabCount % HOST_NUMBER_COUNT)}`;
}
