import NetInfo from '@react-native-community/netinfo';
import type { NetworkInfo } from '../../services/NetworkInfo';

/** What both platforms report for an interface that has no address yet. */
const UNASSIGNED_ADDRESS = '0.0.0.0';

export function createNetworkInfo(): NetworkInfo {
  // By default the library polls a Google server to test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onIpAddressChange: listener =>
      NetInfo.addEventListener(state => {
        const address = state.type === 'wifi' ? state.details.ipAddress : null;
        listener(address && address !== UNASSIGNED_ADDRESS ? address : null);
      }),
  };
}
