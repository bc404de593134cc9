import { createFileName } from '../../../src/core/exports/fileNames';
import { startSteadySimulators } from '../../support/cells';
import {
  createTestRuntime,
  restartRuntime,
} from '../../support/createTestRuntime';
import {
  createRows,
  createStoredLog,
  getPaths,
  getRange,
  startLog,
} from '../../support/logs';

async function prepareExport(durationMs = 10_000) {
  const { app, id, fileSystem, paths } = await createStoredLog(
    createRows(durationMs, () => 2),
  );
  const exportCsv = (range = null, options = {}) =>
    app.runtime.csvExporter.exportCsv(id, range, options);
  const listCachedPaths = () =>
    [...fileSystem.files.keys()].filter(path => path.startsWith('/cache'));
  return { app, fileSystem, csvPath: paths.csv, exportCsv, listCachedPaths };
}

describe('file name', () => {
  const request = {
    timeMs: new Date(2027, 0, 10, 14, 2, 51).getTime(),
    isSimulated: false,
    format: 'csv',
  };

  test.each([
    ['Anchor 3', 'Anchor_3'],
    ['Träger Süd 吊り', 'Träger_Süd_吊り'],
    ['../a/b\\c: 50% #1?', 'a_b_c_50_1'],
    ['🏗', 'Tautline'],
    ['x'.repeat(80), 'x'.repeat(48)],
  ])('of the title %j starts with %j', (title, expectedStart) => {
    expect(createFileName({ ...request, title })).toBe(
      `${expectedStart}_2027-01-10_14-02-51.csv`,
    );
  });

  test('marks simulated data', () => {
    expect(createFileName({ ...request, title: 'A', isSimulated: true })).toBe(
      'A_2027-01-10_14-02-51_SIM.csv',
    );
  });
});

describe('CSV export', () => {
  test('of a whole log is a native copy that reads no row', async () => {
    const { fileSystem, csvPath, exportCsv } = await prepareExport();
    const readBytes = jest.spyOn(fileSystem, 'readBytes');
    const { path } = await exportCsv();
    expect(fileSystem.getContent(path)).toBe(fileSystem.getContent(csvPath));
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('leaves out a partial last row', async () => {
    const { fileSystem, csvPath, exportCsv } = await prepareExport();
    const completeBytes = fileSystem.getContent(csvPath);
    await fileSystem.appendBytes(csvPath, '2027-01-10T14:00:10.000Z,A,1');
    expect(fileSystem.getContent((await exportCsv()).path)).toBe(completeBytes);
  });

  test('of an active log has the rows written so far', async () => {
    const app = createTestRuntime();
    const id = await startLog(app, startSteadySimulators(app, 2));
    await app.clock.advanceAsync(3000);
    const { path } = await app.runtime.csvExporter.exportCsv(id, null);
    const { fileSystem } = app.services;
    expect(fileSystem.getContent(path)).toBe(
      fileSystem.getContent(getPaths(app, id).csv),
    );
  });

  test('works twice for one log', async () => {
    const { exportCsv, listCachedPaths } = await prepareExport();
    await exportCsv();
    await exportCsv();
    expect(listCachedPaths()).toHaveLength(2);
  });

  test('canceled midway leaves no file', async () => {
    const { exportCsv, listCachedPaths } = await prepareExport(600_000);
    const controller = new AbortController();
    await expect(
      exportCsv(getRange(1000, 599_000), {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    ).rejects.toMatchObject({ code: 'canceled' });
    expect(listCachedPaths()).toEqual([]);
  });

  test('fails when an append is silently lost', async () => {
    const { fileSystem, exportCsv } = await prepareExport();
    jest.spyOn(fileSystem, 'appendBytes').mockResolvedValueOnce(undefined);
    await expect(exportCsv(getRange(0, 5000))).rejects.toMatchObject({
      code: 'writeError',
    });
  });
});

describe('storage', () => {
  test("an export works below the recorder's limit", async () => {
    const { fileSystem, exportCsv } = await prepareExport();
    fileSystem.freeByteCount = 40_000_000;
    await expect(exportCsv()).resolves.toMatchObject({ mimeType: 'text/csv' });
  });

  test('an export that does not fit is refused', async () => {
    const { fileSystem, exportCsv } = await prepareExport();
    fileSystem.freeByteCount = 1000;
    await expect(exportCsv()).rejects.toMatchObject({ code: 'lowStorage' });
  });

  test('an export that would stop a recording is refused', async () => {
    const { app, fileSystem, exportCsv } = await prepareExport();
    await startLog(app, startSteadySimulators(app, 2));
    fileSystem.freeByteCount = 50_001_000;
    await expect(exportCsv()).rejects.toMatchObject({ code: 'lowStorage' });
  });

  test('the next launch deletes the exports', async () => {
    const { app, exportCsv, listCachedPaths } = await prepareExport();
    await exportCsv();
    await restartRuntime(app);
    expect(listCachedPaths()).toEqual([]);
  });
});

test('sharing passes the file with its name and type', async () => {
  const { app, exportCsv } = await prepareExport();
  await app.runtime.exporter.shareFile(await exportCsv());
  expect(app.services.fileSharer.sharedFiles).toMatchObject([
    {
      name: expect.stringMatching(/^Stored_log_.*\.csv$/),
      mimeType: 'text/csv',
    },
  ]);
});
