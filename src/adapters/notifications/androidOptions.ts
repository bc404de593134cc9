import {
  AndroidDefaults,
  AndroidVisibility,
  type NotificationAndroid,
} from '@notifee/react-native';

/** Shared by the alarm notifications and the status notification of the foreground service. */
export const COMMON_ANDROID_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  visibility: AndroidVisibility.PUBLIC,
  pressAction: { id: 'default', launchActivity: 'default' },
  // Android 7 has no channels, and would add its default sound and vibration.
  defaults: [AndroidDefaults.LIGHTS],
};

/** On Android the library renders text as HTML, which would hide the rest of a device name after `<`. */
export function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/\n/g, '<br>');
}
