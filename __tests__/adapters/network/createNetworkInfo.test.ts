import NetInfo from '@react-native-community/netinfo';
import { createNetworkInfo } from '../../../src/adapters/network/createNetworkInfo';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns off the internet reachability requests', () => {
  createNetworkInfo();
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  ['wifi', { ipAddress: '192.0.2.10' }, '192.0.2.10'],
  ['wifi', { ipAddress: '0.0.0.0' }, null],
  ['wifi', {}, null],
  ['ethernet', { ipAddress: '192.0.2.10' }, null],
  ['none', null, null],
])('reports %s with %j as %s', (type, details, expectedAddress) => {
  const listener = jest.fn();
  createNetworkInfo().onIpAddressChange(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ type, details });
  expect(listener).toHaveBeenCalledWith(expectedAddress);
});
