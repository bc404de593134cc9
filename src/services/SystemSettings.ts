/** The operating system's own settings pages. */
export interface SystemSettings {
  openAppSettings(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openBatteryOptimizationSettings(): Promise<void>;
  /** True when Android may pause the app to save battery. Always false on iOS. */
  isBatteryOptimizationEnabled(): Promise<boolean>;
}
