import NetInfo from '@react-native-community/netinfo';
import { createNetworkInfo } from '../../../src/adapters/network/createNetworkInfo';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
}));

const POLL_INTERVAL_MS = 2000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Mobile data is the default network, as it is beside a WiFi network without internet access. */
function setWifiDetails(details) {
  NetInfo.fetch.mockImplementation(async requestedInterface =>
    requestedInterface === 'wifi'
      ? { type: 'wifi', details }
      : { type: 'cellular', details: {} },
  );
}

async function observeAddresses({ isForeground = true } = {}) {
  const addresses = [];
  createNetworkInfo({ isForeground: () => isForeground }).onIpAddressChange(
    address => addresses.push(address),
  );
  await jest.advanceTimersByTimeAsync(0);
  return addresses;
}

test('turns off the internet reachability requests', () => {
  createNetworkInfo({});
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ ipAddress: '192.0.2.10' }, '192.0.2.10'],
  [{ ipAddress: '0.0.0.0' }, null],
  [{}, null],
])('reports the WiFi details %j as %s', async (details, expectedAddress) => {
  setWifiDetails(details);
  expect(await observeAddresses()).toEqual([expectedAddress]);
});

test('reports a changed address once', async () => {
  setWifiDetails({});
  const addresses = await observeAddresses();

  setWifiDetails({ ipAddress: '192.0.2.10' });
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(addresses).toEqual([null, '192.0.2.10']);
});

test('does not poll in the background', async () => {
  setWifiDetails({});
  const addresses = await observeAddresses({ isForeground: false });

  setWifiDetails({ ipAddress: '192.0.2.10' });
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(addresses).toEqual([null]);
});
