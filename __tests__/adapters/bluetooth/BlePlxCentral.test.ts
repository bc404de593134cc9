import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import { createBleError, loadBlePlx, PROFILE } from '../support/loadBlePlx';

const SCAN_EVENT = [
  null,
  { id: 'A', name: 'Cached', localName: 'LineScale 3', rssi: -60 },
];

test('does not create the native client, which prompts on iOS, before first use', () => {
  expect(loadBlePlx('ios').native.createClient).not.toHaveBeenCalled();
});

test('reports the current state, then each change', async () => {
  const { central, emit } = loadBlePlx('android');
  const listener = jest.fn();
  central.onStateChange(listener);
  await flushMicrotasks();
  emit('StateChangeEvent', 'PoweredOff');
  expect(listener.mock.calls).toEqual([['on'], ['off']]);
});

test.each([
  ['PoweredOff', true],
  ['Unauthorized', false],
])(
  'on iOS, a prompt that ends in %s resolves to %s',
  async (state, isGranted) => {
    const { central, native, emit } = loadBlePlx('ios');
    native.state.mockResolvedValue('Unknown');
    const result = central.requestPermission();
    await flushMicrotasks();
    emit('StateChangeEvent', state);
    expect(await result).toBe(isGranted);
  },
);

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [
    31,
    [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ],
  ],
])('on API level %i, requests %j', async (apiLevel, permissions) => {
  const { central, PermissionsAndroid } = loadBlePlx('android', apiLevel);
  const requestMultiple = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue(
      Object.fromEntries(permissions.map(name => [name, 'granted'])),
    );
  expect(await central.requestPermission()).toBe(true);
  expect(requestMultiple).toHaveBeenCalledWith(permissions);
});

test('on Android, a missing permission is reported although the state is on', async () => {
  const { central, PermissionsAndroid } = loadBlePlx('android');
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async name => name.endsWith('SCAN'));
  expect(await central.checkPermission()).toBe(false);
});

test('reports the advertised name rather than the cached one', () => {
  const { central, emit } = loadBlePlx('ios');
  const onAdvertisement = jest.fn();
  central.startScan(PROFILE.serviceUuid, onAdvertisement, () => {});
  emit('ScanEvent', SCAN_EVENT);
  expect(onAdvertisement).toHaveBeenCalledWith({
    peripheralId: 'A',
    name: 'LineScale 3',
    rssiDbm: -60,
  });
});

test('a second scan replaces the first, whose stop then has no effect', () => {
  const { central, emit } = loadBlePlx('android');
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  const stopFirstScan = central.startScan(
    PROFILE.serviceUuid,
    firstListener,
    () => {},
  );
  central.startScan(PROFILE.serviceUuid, secondListener, () => {});
  stopFirstScan();
  emit('ScanEvent', SCAN_EVENT);
  expect(firstListener).not.toHaveBeenCalled();
  expect(secondListener).toHaveBeenCalledTimes(1);
});

test.each([
  [601, 'locationOff'],
  [101, 'unauthorized'],
  [600, 'failed'],
])('reports scan error %i once, as %s', async (errorCode, failure) => {
  const { central, native, emit } = loadBlePlx('android');
  const onFailure = jest.fn();
  native.startDeviceScan.mockRejectedValue(createBleError(errorCode));
  central.startScan(PROFILE.serviceUuid, () => {}, onFailure);
  emit('ScanEvent', [createBleError(errorCode).message, null]);
  await flushMicrotasks();
  expect(onFailure.mock.calls).toEqual([[failure]]);
});
