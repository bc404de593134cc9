import { createYielder } from '../../../src/core/report/createYielder';
import { flushMicrotasks, VirtualClock } from '../../../dev/fakes/VirtualClock';
import { createProofHarness } from '../../support/proofTests';

const mockLoadedLibraries: string[] = [];

jest.mock('pdf-lib', () => {
  mockLoadedLibraries.push('pdf-lib');
  return jest.requireActual('pdf-lib');
});
jest.mock('@pdf-lib/fontkit', () => {
  mockLoadedLibraries.push('fontkit');
  return jest.requireActual('@pdf-lib/fontkit');
});

test('the PDF libraries load with the first report, not with the app', async () => {
  jest.requireActual('../../../App');
  const harness = await createProofHarness();
  const test = await harness.finishTest(await harness.startTest());
  expect(mockLoadedLibraries).toEqual([]);

  await harness.runtime.reportExporter.exportTests([test]);

  expect(mockLoadedLibraries).toEqual(['pdf-lib', 'fontkit']);
});

test('work that has run for longer than a tick waits for the next one', async () => {
  const clock = new VirtualClock();
  const yieldThread = createYielder(clock);
  const onResume = jest.fn();
  clock.suspend(60);

  void yieldThread().then(onResume);
  await flushMicrotasks();
  expect(onResume).not.toHaveBeenCalled();

  await clock.advanceAsync(50);
  expect(onResume).toHaveBeenCalled();
});
