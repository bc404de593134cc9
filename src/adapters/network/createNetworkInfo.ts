import NetInfo from '@react-native-community/netinfo';
import type { AppLifecycle } from '../../services/AppLifecycle';
import type { NetworkInfo } from '../../services/NetworkInfo';

/** What both platforms report for an interface that has no address yet. */
const UNASSIGNED_ADDRESS = '0.0.0.0';
const POLL_INTERVAL_MS = 2000;

/**
 * Polls, because the library's events describe only the default network, which
 * is mobile data while the WiFi network has no internet access.
 */
export function createNetworkInfo(appLifecycle: AppLifecycle): NetworkInfo {
  // By default the library polls a Google server to test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onIpAddressChange(listener) {
      let reportedAddress: string | null | undefined;
      const reportAddress = async (): Promise<void> => {
        const address = await readWifiAddress();
        if (address !== reportedAddress) {
          reportedAddress = address;
          listener(address);
        }
      };
      void reportAddress();
      // The address is only displayed, so a JavaScript timer is sufficient.
      const interval = setInterval(() => {
        if (appLifecycle.isForeground()) {
          void reportAddress();
        }
      }, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}

async function readWifiAddress(): Promise<string | null> {
  const state = await NetInfo.fetch('wifi');
  const address = state.type === 'wifi' ? state.details.ipAddress : null;
  return address && address !== UNASSIGNED_ADDRESS ? address : null;
}
