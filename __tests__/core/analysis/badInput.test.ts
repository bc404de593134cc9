import { getSummaryPath } from '../../../src/core/logs/logPaths';
import { getRecordByteLength } from '../../../src/core/logs/summaryFormat';
import {
  createRows,
  createStoredLog,
  getRange,
  openRows,
} from '../../support/logs';

const createConstantLog = durationMs =>
  createStoredLog(createRows(durationMs, () => 2));

test('an empty log has no points and no statistics', async () => {
  const log = await openRows([]);
  expect(log.isEmpty).toBe(true);
  expect((await log.readChart(log.range, 300)).series[0].points).toEqual([]);
  expect(await log.readStatistics(log.range)).toMatchObject([
    { sampleCount: 0, minKn: null, meanKn: null, coverage: 0 },
  ]);
});

test('a single sample is the minimum, maximum and mean', async () => {
  const log = await openRows([[40, -1.5]]);
  expect(await log.readStatistics(log.range)).toMatchObject([
    { minKn: -1.5, maxKn: -1.5, meanKn: -1.5 },
  ]);
});

test.each([
  ['a truncated row', '2027-01-10T14:00:09.000Z,A,9'],
  ['zero bytes after a power loss', '\0'.repeat(200_000)],
  [
    'lines that are not rows',
    'damaged, not a row of this file,x\n'.repeat(5000),
  ],
])('a file that ends in %s keeps its complete rows', async (_, tail) => {
  const { fileSystem, paths, openLog } = await createConstantLog(5000);
  await fileSystem.appendBytes(paths.csv, tail);
  const log = await openLog();
  expect(await log.readStatistics(log.range)).toMatchObject([
    { sampleCount: 50, maxKn: 2 },
  ]);
});

test('a file that is shorter than its summaries ends at its last row', async () => {
  const { fileSystem, paths, openLog } = await createConstantLog(100_000);
  const lines = fileSystem.getContent(paths.csv).split('\n');
  fileSystem.setContent(paths.csv, `${lines.slice(0, 101).join('\n')}\n`);
  const log = await openLog();
  expect(log.range).toEqual(getRange(0, 9901));
  expect((await log.readStatistics(log.range))[0].sampleCount).toBe(100);
});

test('a missing file is an error that deletes nothing', async () => {
  const { fileSystem, paths, openLog } = await createConstantLog(5000);
  await fileSystem.deletePath(paths.csv);
  const files = new Map(fileSystem.files);
  await expect(openLog()).rejects.toMatchObject({ code: 'missingFile' });
  expect(fileSystem.files).toEqual(files);
});

describe.each([1000, 8000, 64_000])('the %d ms summary', bucketMs => {
  const flipMiddleBit = bytes => {
    const index = bytes.length / 2 + 45;
    const byte = String.fromCharCode(bytes.charCodeAt(index) ^ 1);
    return bytes.slice(0, index) + byte + bytes.slice(index + 1);
  };

  test.each([
    ['is empty', () => ''],
    ['has a flipped bit', flipMiddleBit],
    ['lacks its first record', bytes => bytes.slice(getRecordByteLength(1))],
  ])('is rebuilt when it %s', async (_, damage) => {
    const { fileSystem, paths, openLog } = await createStoredLog(
      createRows(600_000, offsetMs => Math.sin(offsetMs / 30_000)),
    );
    const path = getSummaryPath(paths, bucketMs);
    const intactBytes = fileSystem.getContent(path);
    const readChart = async () => {
      const log = await openLog();
      return log.readChart(log.range, Math.floor(599_000 / bucketMs));
    };
    const expectedChart = await readChart();
    fileSystem.setContent(path, damage(intactBytes));

    expect(await readChart()).toEqual(expectedChart);
    expect(fileSystem.getContent(path)).toBe(intactBytes);
  });
});

test('without summaries or the storage to rebuild them, the CSV still gives the result', async () => {
  const { fileSystem, paths, openLog } = await createConstantLog(100_000);
  await fileSystem.deletePath(paths.summaryDirectory);
  fileSystem.appendBytes = () => Promise.reject(new Error('ENOSPC'));
  const log = await openLog();
  expect((await log.readStatistics(log.range))[0].sampleCount).toBe(1000);
});
