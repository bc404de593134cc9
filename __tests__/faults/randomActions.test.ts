import { parseCsv, readCsvText, settleFileWork } from '../support/logs';
import { collectUnhandledRejections } from './support/collectUnhandledRejections';
import { createSite, type Site } from './support/createSite';
import { generateSteps } from './support/siteActions';
import { SiteRunner } from './support/SiteRunner';

const CSV_PATTERN =
  /^timestamp_iso,device,force_kN\n(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z,([^",\n=][^",\n]*|"([^"\n]|"")*"),(-?\d+\.\d{4})?\n)*$/;

describe.each([
  ['android', 1],
  ['ios', 2],
] as const)('1,000 random actions on %s, seed %d', (platform, seed) => {
  let site: Site;
  let runner: SiteRunner;
  let rejections: unknown[];

  const listLogs = () =>
    site.runtime.logs.store.getState().sessions.map(session => ({
      session,
      text: readCsvText(site, session.id),
    }));

  beforeAll(async () => {
    rejections = await collectUnhandledRejections(async () => {
      site = await createSite(platform);
      runner = new SiteRunner(site);
      for (const [index, step] of generateSteps(1000, seed).entries()) {
        await runner.runStep(step, index);
      }
      await site.runtime.recorder.stopAll();
      await settleFileWork();
    });
  });

  test('cause enough alarms and logs for the checks to apply', () => {
    const { triggerCounts } = site.runtime.alarms.store.getState();
    for (const id of [site.sumId, ...site.cells.map(cell => cell.id)]) {
      expect(triggerCounts[id]).toBeGreaterThan(0);
    }
    expect(listLogs().length).toBeGreaterThan(5);
  });

  test('show no stale value as live on the phone, the watch or the receiver', () => {
    expect(runner.staleValues.slice(0, 10)).toEqual([]);
  });

  test('miss no alarm', () => {
    expect(runner.missedAlarms.slice(0, 10)).toEqual([]);
  });

  test('leave no rejection unhandled', () => {
    expect(rejections).toEqual([]);
  });

  test('write well-formed CSV files', () => {
    for (const { text } of listLogs()) {
      expect(text).toMatch(CSV_PATTERN);
    }
  });

  test('write rows in time order', () => {
    for (const { text } of listLogs()) {
      const times = parseCsv(text).map(row => row.t);
      expect(times).toEqual([...times].sort((first, second) => first - second));
    }
  });

  test('end every log as stopped, with the sample count of its CSV', () => {
    for (const { session, text } of listLogs()) {
      const samples = parseCsv(text).filter(row => row.forceKn !== null);
      expect(session).toMatchObject({
        state: 'stopped',
        sampleCount: samples.length,
      });
    }
  });
});
