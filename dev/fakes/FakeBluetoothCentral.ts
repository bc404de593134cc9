import type { BluetoothCentral } from '../../src/services/BluetoothCentral';
import type { Clock } from '../../src/services/Clock';

export class FakeBluetoothCentral implements BluetoothCentral {
  constructor(readonly clock: Clock) {}
  async requestPermission(): Promise<boolean> {
    return true;
  }
  async checkPermission(): Promise<boolean> {
    return true;
  }
  onStateChange(): () => void {
    return () => {};
  }
  startScan(): () => void {
    return () => {};
  }
  connect(): never {
    throw new Error('No peripheral');
  }
}
