import { loadAdapter, loadReactNative } from './support/loadReactNative';

test('reports only changes between foreground and background', () => {
  const { AppState } = loadReactNative('ios');
  const { PhoneAppLifecycle } = loadAdapter('PhoneAppLifecycle');
  const listener = jest.fn();
  AppState.currentState = 'active';
  new PhoneAppLifecycle().onChange(listener);
  const [[, handleChange]] = AppState.addEventListener.mock.calls;

  for (const state of [
    'inactive',
    'active',
    'inactive',
    'background',
    'active',
  ]) {
    AppState.currentState = state;
    handleChange(state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
