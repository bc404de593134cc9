import { createTestRuntime } from '../../support/createTestRuntime';
import { collectUnhandledRejections } from './collectUnhandledRejections';

test('collects a rejection that a tick of the virtual clock leaves unhandled', async () => {
  const { runtime, clock } = createTestRuntime();
  const error = new Error('unhandled');
  runtime.scheduler.runAfter(100, async () => {
    throw error;
  });
  expect(
    await collectUnhandledRejections(() => clock.advanceAsync(200)),
  ).toEqual([error]);
});

test('ignores a handled rejection', async () => {
  expect(
    await collectUnhandledRejections(() =>
      Promise.reject(new Error('handled')).catch(() => {}),
    ),
  ).toEqual([]);
});
