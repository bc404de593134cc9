import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { SystemSettings } from '../services/SystemSettings';

/** iOS lets an app open only its own settings page. */
function openSettingsPage(openOnAndroid: () => Promise<void>): Promise<void> {
  return Platform.OS === 'android' ? openOnAndroid() : Linking.openSettings();
}

export const phoneSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openBluetoothSettings: () =>
    openSettingsPage(() =>
      Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
    ),
  openLocationSettings: () =>
    openSettingsPage(() =>
      Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
    ),
  openNotificationSettings: () =>
    openSettingsPage(() => notifee.openNotificationSettings()),
  openBatteryOptimizationSettings: () =>
    openSettingsPage(() => notifee.openBatteryOptimizationSettings()),
  isBatteryOptimizationEnabled: () => notifee.isBatteryOptimizationEnabled(),
};
