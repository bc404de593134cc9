import type { SystemSettings } from '../../src/services/SystemSettings';

type SettingsPage =
  'app' | 'bluetooth' | 'location' | 'notifications' | 'batteryOptimization';

export class FakeSystemSettings implements SystemSettings {
  /** Oldest first. */
  readonly openedPages: SettingsPage[] = [];
  isBatteryOptimized = false;

  async openAppSettings(): Promise<void> {
    this.openPage('app');
  }

  async openBluetoothSettings(): Promise<void> {
    this.openPage('bluetooth');
  }

  async openLocationSettings(): Promise<void> {
    this.openPage('location');
  }

  async openNotificationSettings(): Promise<void> {
    this.openPage('notifications');
  }

  async openBatteryOptimizationSettings(): Promise<void> {
    this.openPage('batteryOptimization');
  }

  async isBatteryOptimizationEnabled(): Promise<boolean> {
    return this.isBatteryOptimized;
  }

  private openPage(page: SettingsPage): void {
    this.openedPages.push(page);
  }
}
