import type { NetworkInfo } from '../../src/services/NetworkInfo';

export class FakeNetworkInfo implements NetworkInfo {
  onIpAddressChange(): () => void {
    return () => {};
  }
}
