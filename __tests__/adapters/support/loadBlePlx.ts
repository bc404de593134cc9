import { loadAdapter, loadReactNative } from './loadReactNative';

export const PROFILE = {
  serviceUuid: '00001000-0000-1000-8000-00805f9b34fb',
  writeUuid: '00001001-0000-1000-8000-00805f9b34fb',
  notifyUuid: '00001002-0000-1000-8000-00805f9b34fb',
};

/** The native side reports an error as JSON in the message. */
export const createBleError = errorCode =>
  new Error(JSON.stringify({ errorCode }));

/** Runs the JavaScript of react-native-ble-plx against a mock of its native module. */
export function loadBlePlx(platform, apiLevel) {
  const monitor = {};
  const resolveDevice = async id => ({ id });
  const native = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    createClient: jest.fn(),
    state: jest.fn(async () => 'PoweredOn'),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    isDeviceConnected: async () => false,
    connectToDevice: jest.fn(resolveDevice),
    // iOS rejects even when it has canceled a pending request.
    cancelDeviceConnection: jest.fn(() => Promise.reject(createBleError(205))),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(resolveDevice),
    requestConnectionPriorityForDevice: jest.fn(resolveDevice),
    servicesForDevice: async () => [],
    characteristicsForDevice: jest.fn(async () => [
      { id: 1, uuid: PROFILE.writeUuid, isWritableWithResponse: true },
      { id: 2, uuid: PROFILE.notifyUuid },
    ]),
    writeCharacteristic: jest.fn(async () => ({})),
    monitorCharacteristic: (_id, transactionId) =>
      new Promise((_resolve, reject) =>
        Object.assign(monitor, { transactionId, reject }),
      ),
    cancelTransaction: () => monitor.reject(createBleError(2)),
  };
  const { DeviceEventEmitter, PermissionsAndroid } = loadReactNative(
    platform,
    { BlePlx: native },
    apiLevel,
  );
  const emit = (name, event) => DeviceEventEmitter.emit(name, event);
  const { BlePlxCentral } = loadAdapter('bluetooth/BlePlxCentral');
  return {
    native,
    monitor,
    emit,
    PermissionsAndroid,
    central: new BlePlxCentral(),
  };
}
