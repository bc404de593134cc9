import { VirtualClock } from '../../../dev/fakes/VirtualClock';
import { Scheduler } from '../../../src/core/time/Scheduler';

function createScheduler() {
  const clock = new VirtualClock();
  return { clock, scheduler: new Scheduler(clock), listener: jest.fn() };
}

test('runAfter calls once, at the first tick past the delay', () => {
  const { clock, scheduler, listener } = createScheduler();
  scheduler.runAfter(120, listener);
  clock.advance(1000);
  expect(listener.mock.calls).toEqual([[150]]);
});

test('runEvery does not drift when its interval is no multiple of the tick', () => {
  const { clock, scheduler, listener } = createScheduler();
  scheduler.runEvery(125, listener);
  clock.advance(10_000);
  expect(listener).toHaveBeenCalledTimes(80);
});

test('runEvery does not repeat calls missed during a suspension', () => {
  const { clock, scheduler, listener } = createScheduler();
  scheduler.runEvery(1000, listener);
  clock.suspend(60_000);
  clock.advance(500);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a call canceled earlier in the same tick does not run', () => {
  const { clock, scheduler, listener } = createScheduler();
  scheduler.runAfter(100, () => cancel());
  const cancel = scheduler.runAfter(100, listener);
  clock.advance(100);
  expect(listener).not.toHaveBeenCalled();
});

test('a paused scheduler resumes with one subscription to the tick', () => {
  const { clock, scheduler, listener } = createScheduler();
  scheduler.onTick(listener);
  scheduler.setRunning(false);
  clock.advance(1000);
  scheduler.setRunning(true);
  scheduler.setRunning(true);
  clock.advance(50);
  expect(listener.mock.calls).toEqual([[1050]]);
});
