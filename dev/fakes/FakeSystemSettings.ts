import type { SystemSettings } from '../../src/services/SystemSettings';

export class FakeSystemSettings implements SystemSettings {
  async openAppSettings(): Promise<void> {}
  async openBluetoothSettings(): Promise<void> {}
  async openLocationSettings(): Promise<void> {}
  async openNotificationSettings(): Promise<void> {}
  async openBatteryOptimizationSettings(): Promise<void> {}
  async isBatteryOptimizationEnabled(): Promise<boolean> {
    return false;
  }
}
