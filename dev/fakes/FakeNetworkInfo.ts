import { Emitter } from '../../src/core/events/Emitter';
import type { NetworkInfo } from '../../src/services/NetworkInfo';
import type { Unsubscribe } from '../../src/types/Unsubscribe';
import { DEFAULT_FAKE_ADDRESS } from './FakeTcpNetwork';

export class FakeNetworkInfo implements NetworkInfo {
  private readonly changes = new Emitter<string | null>();

  constructor(private ipAddress: string | null = DEFAULT_FAKE_ADDRESS) {}

  onIpAddressChange(listener: (ipAddress: string | null) => void): Unsubscribe {
    listener(this.ipAddress);
    return this.changes.subscribe(listener);
  }

  setIpAddress(ipAddress: string | null): void {
    this.ipAddress = ipAddress;
    this.changes.emit(ipAddress);
  }
}
