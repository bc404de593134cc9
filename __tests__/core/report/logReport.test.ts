import {
  createProofHarness,
  type ProofHarness,
} from '../../support/proofTests';
import { readReport } from '../../support/reports';

let harness: ProofHarness;

beforeEach(async () => {
  harness = await createProofHarness();
});

async function startLog() {
  const { recorder } = harness.runtime;
  await recorder.start([harness.cell.id], {
    name: 'Lift',
    shouldLogEveryFrame: true,
  });
  return recorder.store.getState().sessionIds[0];
}

async function exportPages(sessionId: string) {
  return readReport(
    harness,
    await harness.runtime.reportExporter.exportLog(sessionId),
  );
}

test('a log’s report has its chart, statistics and events', async () => {
  harness.runtime.alarms.addRule(harness.cell.id, { threshold: 3 });
  const sessionId = await startLog();
  await harness.applyForces([...Array(40).fill(2), ...Array(40).fill(4), 2]);
  await harness.runtime.recorder.addNote(sessionId, 'Winch stopped');
  await harness.runtime.recorder.stop(sessionId);

  const text = (await exportPages(sessionId))[0].lines.join('|');

  expect(text).toContain('Force over time');
  expect(text).toMatch(
    /North leg\|4.00 kN\|2.00 kN\|3.00 kN\|.*\|Over 3.00 kN\|1 s/,
  );
  expect(text).toMatch(/Alarm\|North leg: 4.00 kN.*Note\|Winch stopped/);
});

test('a report says when its log was still recording', async () => {
  const sessionId = await startLog();
  await harness.applyForce(2, 3000);
  const [{ lines }] = await exportPages(sessionId);
  expect(lines).toContain(
    'This log was still recording when the report was made.',
  );
});

describe('with 600 events', () => {
  async function exportLongLog() {
    const sessionId = await startLog();
    await harness.applyForce(2, 100);
    for (let index = 1; index <= 600; index++) {
      await harness.runtime.recorder.addNote(sessionId, `Note ${index}`);
    }
    await harness.runtime.recorder.stop(sessionId);
    return exportPages(sessionId);
  }

  test('the report lists the first 500 and says so', async () => {
    const lines = (await exportLongLog()).flatMap(page => page.lines);
    expect(lines.filter(line => /^Note \d+$/.test(line))).toHaveLength(500);
    expect(lines.join()).toContain('The first 500 of 600 events are listed.');
  });

  test('no row runs into the footer', async () => {
    const texts = (await exportLongLog()).flatMap(page => page.texts);
    const getHeights = (pattern: RegExp) =>
      texts.filter(({ text }) => pattern.test(text)).map(({ y }) => y);
    expect(Math.min(...getHeights(/^Note \d+$/))).toBeGreaterThan(
      Math.max(...getHeights(/^Page \d+ of/)) + 12,
    );
  });
});

test('a deleted log is refused', async () => {
  await expect(exportPages('absent')).rejects.toMatchObject({
    code: 'missingFile',
  });
});
