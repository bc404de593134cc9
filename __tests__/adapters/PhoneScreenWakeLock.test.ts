import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { PhoneScreenWakeLock } from '../../src/adapters/PhoneScreenWakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('reapplies the flag on foreground, for a recreated activity', () => {
  const onChange = jest.fn();
  new PhoneScreenWakeLock({ onChange }).setKeepAwake(true);
  const [[handleChange]] = onChange.mock.calls;
  handleChange(false);
  handleChange(true);
  expect(activateKeepAwake).toHaveBeenCalledTimes(2);
});
