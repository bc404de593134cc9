import {
  DEVICE_RECORD,
  MAX_NAME_LENGTH,
  type KnownDevice,
} from '../../types/device';
import type { RecordStorage } from '../storage/RecordStorage';

/** The persistent name, slot and tare of every device that was ever connected. */
export class DeviceRegistry {
  knownDevices: Readonly<Record<string, KnownDevice | undefined>>;

  constructor(private readonly records: RecordStorage) {
    this.knownDevices = Object.fromEntries(
      records.readAll(DEVICE_RECORD).map(device => [device.id, device]),
    );
  }

  listDevices(): KnownDevice[] {
    return Object.values(this.knownDevices).filter(
      device => device !== undefined,
    );
  }

  saveDevice(device: KnownDevice): void {
    this.knownDevices = { ...this.knownDevices, [device.id]: device };
    this.records.write(DEVICE_RECORD, device, device.id);
  }

  updateDevice(id: string, changes: Partial<KnownDevice>): void {
    const device = this.knownDevices[id];
    if (device) {
      this.saveDevice({ ...device, ...changes });
    }
  }

  /** Returns `name`, with a numeric suffix when a device other than `id` has it. */
  getUniqueName(id: string, name: string): string {
    const otherNames = this.listDevices()
      .filter(device => device.id !== id)
      .map(device => device.name.toLowerCase());
    let uniqueName = name;
    for (
      let number = 2;
      otherNames.includes(uniqueName.toLowerCase());
      number++
    ) {
      const suffix = ` (${number})`;
      uniqueName = truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    return uniqueName;
  }
}

/** Never splits a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
