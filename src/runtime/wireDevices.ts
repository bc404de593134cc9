import { DeviceManager } from '../core/devices/DeviceManager';
import { Emitter } from '../core/events/Emitter';
import type { LoadCellLink } from '../core/links/LoadCellLink';
import type { Foundation } from './createFoundation';
import type { BillingFeature } from './wireBilling';

export interface DevicesFeature {
  devices: DeviceManager;
}

export function wireDevices(
  runtime: Foundation & BillingFeature,
): DevicesFeature {
  const createIdleLink = (): LoadCellLink => ({
    frames: new Emitter(),
    scan() {},
    connect() {},
    disconnect() {},
    isOpen: () => false,
  });
  const links = {
    ble: createIdleLink(),
    wifi: createIdleLink(),
    sim: createIdleLink(),
  };
  return { devices: new DeviceManager({ ...runtime, links }) };
}
