import { DeviceManager } from '../core/devices/DeviceManager';
import { BleLink } from '../core/links/BleLink';
import { SimLink } from '../core/links/SimLink';
import { followSimulationSettings } from '../core/links/simulation/simulators';
import { WifiLink } from '../core/links/WifiLink';
import type { DeviceIdentity } from '../types/device';
import type { Foundation } from './createFoundation';
import type { BillingFeature } from './wireBilling';

export interface DevicesFeature {
  devices: DeviceManager;
  bleLink: BleLink;
  wifiLink: WifiLink;
  simLink: SimLink;
  /** A connect that the user starts. Automatic reconnects bypass it, so they outlast the WiFi option. */
  connectDevice(
    identity: DeviceIdentity,
  ): 'connecting' | 'slotsFull' | 'locked';
}

export function wireDevices(
  runtime: Foundation & BillingFeature,
): DevicesFeature {
  const bleLink = new BleLink(runtime);
  const wifiLink = new WifiLink(runtime);
  const simLink = new SimLink(runtime);
  const devices = new DeviceManager({
    ...runtime,
    links: { ble: bleLink, wifi: wifiLink, sim: simLink },
  });
  followSimulationSettings({ ...runtime, devices });
  return {
    devices,
    bleLink,
    wifiLink,
    simLink,
    connectDevice: identity =>
      identity.transport === 'wifi' &&
      !runtime.entitlements.hasEntitlement('wifi')
        ? 'locked'
        : devices.connect(identity),
  };
}
