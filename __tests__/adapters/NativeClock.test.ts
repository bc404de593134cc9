import { loadAdapter, loadReactNative } from './support/loadReactNative';
import { createTurboEvent, mockTurboModule } from './support/mockTurboModule';

function createHarness() {
  loadReactNative('android');
  const native = mockTurboModule('@tautline/monitoring', {
    onTick: createTurboEvent(),
    startTick: jest.fn(),
    stopTick: jest.fn(),
  });
  const { NativeClock } = loadAdapter('NativeClock');
  return { native, clock: new NativeClock() };
}

test('starts one native tick for several listeners', () => {
  const { native, clock } = createHarness();
  clock.onTick(() => {});
  clock.onTick(() => {});
  expect(native.startTick.mock.calls).toEqual([[50]]);
});

test('keeps the tick for other listeners when one unsubscribes twice', () => {
  const { native, clock } = createHarness();
  const listener = jest.fn();
  clock.onTick(listener);
  const unsubscribe = clock.onTick(() => {});
  unsubscribe();
  unsubscribe();
  native.onTick.emit();
  expect(native.stopTick).not.toHaveBeenCalled();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops the native tick after the last listener', () => {
  const { native, clock } = createHarness();
  clock.onTick(() => {})();
  expect(native.stopTick).toHaveBeenCalledTimes(1);
});
