import fc from 'fast-check';
import type { FinishedProofTest } from '../../../src/types/proofTest';
import { startSteadySimulators } from '../../support/cells';
import { restartRuntime } from '../../support/createTestRuntime';
import {
  createFontLoader,
  createProofHarness,
  type ProofHarness,
} from '../../support/proofTests';
import { readReport, runPassingTest } from '../../support/reports';

let harness: ProofHarness;

beforeEach(async () => {
  harness = await createProofHarness();
});

afterEach(() => jest.restoreAllMocks());

async function exportPages(...tests: FinishedProofTest[]) {
  return readReport(
    harness,
    await harness.runtime.reportExporter.exportTests(tests),
  );
}

async function exportText(...tests: FinishedProofTest[]) {
  return (await exportPages(...tests)).flatMap(({ lines }) => lines).join('|');
}

test('a passed test fits on one page with its verdict, figures, details and signature line', async () => {
  harness.runtime.cells.saveDetails(harness.cell.id, {
    serialNumber: 'LS3-204917',
    capacityKn: 30,
    calibrationDueDate: '2027-06-30',
  });
  const test = await runPassingTest(harness, {
    client: 'Harbour Arena',
    tester: 'Zoë',
  });

  const text = await exportText(test);

  for (const expected of [
    'Anchor 1|PASSED',
    'Client|Harbour Arena',
    'Time zone|UTC',
    'Serial number|LS3-204917|Capacity|30.00 kN|Calibration due|30 Jun 2027',
    'Target load|At least 10.00 kN|10.40 kN peak|Met',
    'Continuous hold|At least 3 s|3.5 s|Met',
    'Drop below target|At most 5% (9.50 kN)|2% (lowest 9.80 kN)|Met',
    'Maximum load|At most 12.00 kN|10.40 kN peak|Met',
    'Zoë|Tested by|Signature|Date',
    'Page 1 of 1',
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).not.toContain('SIMULATED');
});

test('the chart is made of paths, not of an image', async () => {
  const [page] = await exportPages(await runPassingTest(harness));
  expect(page.images).toEqual([]);
  expect(page.operators.match(/ l\n/g)?.length).toBeGreaterThan(140);
});

test('a failed test names the criterion that was not met', async () => {
  const testId = await harness.startTest();
  await harness.applyForces([10, 12.5]);
  const text = await exportText(await harness.finishTest(testId));
  expect(text).toContain('FAILED');
  expect(text).toContain('Maximum load|At most 12.00 kN|12.50 kN peak|Not met');
});

test('a passed test discloses a gap outside its hold', async () => {
  const testId = await harness.startTest();
  await harness.applyForce(10, 3000);
  await harness.clock.advanceAsync(2000);
  const text = await exportText(await harness.finishTest(testId));
  expect(text).toContain('The signal was lost once.');
});

test('a calibration that was overdue at the test is marked', async () => {
  harness.runtime.cells.saveDetails(harness.cell.id, {
    serialNumber: '',
    capacityKn: null,
    calibrationDueDate: '2026-06-30',
  });
  const text = await exportText(await runPassingTest(harness));
  expect(text).toContain('30 Jun 2026 (overdue)');
});

test('a test whose log was deleted keeps its figures and says why it has no chart', async () => {
  const test = await runPassingTest(harness);
  await harness.runtime.logs.deleteSession(test.id);
  const text = await exportText(test);
  expect(text).toContain('10.40 kN peak');
  expect(text).toContain('The log of this test is no longer on the phone');
});

test('a test that a crash ended before its first row still has a report', async () => {
  const testId = await harness.startTest();
  const restarted = await restartRuntime(harness, {
    fontLoader: createFontLoader(),
  });
  const test = restarted.runtime.proofTests.getTest(
    testId,
  ) as FinishedProofTest;
  const file = await restarted.runtime.reportExporter.exportTests([test]);
  expect((await readReport(restarted, file))[0].lines).toContain(
    'INCONCLUSIVE',
  );
});

test('several tests get a summary table in time order, and a page each', async () => {
  const first = await runPassingTest(harness);
  const second = await harness.finishTest(
    await harness.startTest({ item: 'Anchor 2' }),
  );
  const pages = await exportPages(second, first);
  expect(pages.map(({ lines }) => lines[0])).toEqual([
    'Summary of 2 tests',
    'Anchor 1',
    'Anchor 2',
  ]);
  expect(pages[0].lines.join('|')).toMatch(
    /Anchor 1\|.*\|Passed\|Anchor 2\|.*\|Inconclusive/,
  );
});

test('one simulated test marks every page of the report', async () => {
  const realTest = await runPassingTest(harness);
  const [deviceId] = startSteadySimulators(harness, 10);
  const simulatedTest = await harness.finishTest(
    await harness.startTest({ deviceId }),
  );
  const pages = await exportPages(realTest, simulatedTest);
  expect(pages.map(({ lines }) => lines.includes('SIMULATED'))).toEqual([
    true,
    true,
    true,
  ]);
});

describe('text', () => {
  test.each([
    [
      'accented letters',
      'Łódź Škoda Øre İzmir Győr ß',
      'Łódź Škoda Øre İzmir Győr ß',
    ],
    ['separate accent marks', 'Jose\u0301', 'José'],
    ['letters that form ligatures', 'office fitter', 'office fitter'],
    ['PDF syntax', 'a) Tj (\\b', 'a) Tj (\\b'],
    ['an accent that the font lacks', 'Nguyễn', 'Nguyên'],
    ['a script that the font lacks', 'A 株式 🏗️', 'A ?? ?'],
    ['a script that needs shaping', 'नम', '??'],
  ])('%s', async (_, client, expected) => {
    const text = await exportText(await runPassingTest(harness, { client }));
    expect(text).toContain(`Client|${expected}|`);
    expect(text.includes('cannot print')).toBe(expected !== client.normalize());
  });

  test('a long name without spaces wraps and loses nothing', async () => {
    const site = 'W'.repeat(120);
    const text = await exportText(await runPassingTest(harness, { site }));
    expect(text).not.toContain(site);
    expect(text.replaceAll('|', '')).toContain(site);
  });

  test('no character fails the export', async () => {
    const test = await runPassingTest(harness);
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: 'binary', minLength: 60, maxLength: 120 }),
        async name => {
          const item = `${name}\ud800`;
          expect(await exportText({ ...test, item })).toContain('PASSED');
        },
      ),
      { numRuns: 5 },
    );
  });
});

describe('the export', () => {
  test('leaves no file when it is canceled', async () => {
    const test = await runPassingTest(harness);
    const controller = new AbortController();
    const result = harness.runtime.reportExporter.exportTests([test], {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await expect(result).rejects.toMatchObject({ code: 'canceled' });
    const paths = [...harness.services.fileSystem.files.keys()];
    expect(paths.filter(path => path.endsWith('.pdf'))).toEqual([]);
  });

  test('fails when an append writes nothing', async () => {
    const test = await runPassingTest(harness);
    jest
      .spyOn(harness.services.fileSystem, 'appendBytes')
      .mockResolvedValueOnce();
    await expect(
      harness.runtime.reportExporter.exportTests([test]),
    ).rejects.toMatchObject({
      code: 'writeError',
    });
  });

  test('uses no JavaScript timer', async () => {
    const test = await runPassingTest(harness);
    const timerSpies = [
      jest.spyOn(globalThis, 'setTimeout'),
      jest.spyOn(globalThis, 'setImmediate'),
    ];
    await harness.runtime.reportExporter.exportTests([test]);
    timerSpies.forEach(spy => expect(spy).not.toHaveBeenCalled());
  });

  test('writes a cross-reference table that points at every object', async () => {
    const test = await runPassingTest(harness);
    const { path } = await harness.runtime.reportExporter.exportTests([test]);
    const content = harness.services.fileSystem.getContent(path);
    const table = content.slice(Number(/startxref\n(\d+)/.exec(content)?.[1]));
    const objectNumbers = [...table.matchAll(/^(\d{10}) 00000 n/gm)].map(
      ([, offset]) => /^(\d+) 0 obj/.exec(content.slice(Number(offset)))?.[1],
    );
    expect(objectNumbers.length).toBeGreaterThan(10);
    expect(objectNumbers).toEqual(
      objectNumbers.map((_, index) => String(index + 1)),
    );
  });
});
