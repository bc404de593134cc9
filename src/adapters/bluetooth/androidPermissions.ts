import { PermissionsAndroid, Platform, type Permission } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

function getRequiredPermissions(): Permission[] {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ]
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function checkAndroidPermissions(): Promise<boolean> {
  const results = await Promise.all(
    getRequiredPermissions().map(permission =>
      PermissionsAndroid.check(permission),
    ),
  );
  return results.every(isGranted => isGranted);
}

export async function requestAndroidPermissions(): Promise<boolean> {
  const permissions = getRequiredPermissions();
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every(permission => results[permission] === 'granted');
}
