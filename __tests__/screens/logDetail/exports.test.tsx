import { fireEvent, screen } from '@testing-library/react-native';
import { SPREADSHEET_ROW_LIMIT } from '../../../src/types/export';
import { createRows, START_MS } from '../../support/logs';
import {
  openStoredLog,
  pressAndSettle,
  readSharedCsvRows,
  settleAnalysis,
} from '../../support/logScreens';

// Keeps the timers of lists and tabs from firing outside act().
jest.useFakeTimers();

const ROWS = createRows(20_000, offsetMs => offsetMs / 10_000);

async function openPngPreview() {
  const app = await openStoredLog(ROWS);
  await pressAndSettle(app, 'Export PNG');
  fireEvent(screen.getByTestId('png-sheet'), 'layout', {
    nativeEvent: { layout: { width: 640, height: 500 } },
  });
  return app;
}

test('a zoomed chart exports its range', async () => {
  const app = await openStoredLog(ROWS);
  await pressAndSettle(app, 'Zoom in');

  await pressAndSettle(app, 'Export CSV');
  await pressAndSettle(app, 'Selected range');

  const rows = readSharedCsvRows(app);
  expect(rows).toHaveLength(100);
  expect(rows[0].t).toBe(START_MS + 5000);
});

test('a zoomed chart can still export the whole log', async () => {
  const app = await openStoredLog(ROWS);
  await pressAndSettle(app, 'Zoom in');

  await pressAndSettle(app, 'Export CSV');
  await pressAndSettle(app, 'Whole log');

  expect(readSharedCsvRows(app)).toHaveLength(200);
});

test('a canceled export shares nothing and reports no error', async () => {
  const app = await openStoredLog(ROWS);
  const { fileSystem, fileSharer } = app.services;
  let resumeExport;
  jest.spyOn(fileSystem, 'getFreeByteCount').mockReturnValue(
    new Promise(resolve => {
      resumeExport = () => resolve(fileSystem.freeByteCount);
    }),
  );
  await pressAndSettle(app, 'Export CSV');

  await pressAndSettle(app, 'Cancel');
  resumeExport();
  await settleAnalysis(app);

  expect(fileSharer.sharedFiles).toEqual([]);
  expect(screen.queryByText('The CSV was not exported')).toBeNull();
});

test('an export on full storage names the cause', async () => {
  const app = await openStoredLog(ROWS);
  app.services.fileSystem.freeByteCount = 0;

  await pressAndSettle(app, 'Export CSV');

  expect(screen.getByText(/not enough free storage/)).toBeOnTheScreen();
});

test('a CSV over the row limit says so and offers a range that fits', async () => {
  const app = await openStoredLog(
    Array.from({ length: SPREADSHEET_ROW_LIMIT }, (_, index) => [index * 2, 1]),
  );

  await pressAndSettle(app, 'Export CSV');
  expect(screen.getByText(/has 1,048,577 rows/)).toBeOnTheScreen();
  await pressAndSettle(app, /^Export the first 33 min/);

  const [{ bytes }] = app.services.fileSharer.sharedFiles;
  const rowCount = bytes.trimEnd().split('\n').length;
  expect(rowCount).toBeLessThanOrEqual(SPREADSHEET_ROW_LIMIT);
  expect(rowCount).toBeGreaterThan(0.9 * SPREADSHEET_ROW_LIMIT);
});

test('the PNG shows the title, date, unit, legend and statistics', async () => {
  await openPngPreview();

  expect(screen.getByTestId('png-sheet')).toHaveTextContent(
    /Stored log.*Jan 2027.*Force in kN.*A.*Max1\.99kN.*Min0\.00kN.*Mean/,
  );
});

test('the PNG is captured at twice its size and shared', async () => {
  const app = await openPngPreview();

  await pressAndSettle(app, 'Share PNG');

  expect(app.services.viewCapturer.requests[0].widthPx).toBe(1280);
  expect(app.services.viewCapturer.requests[0].heightPx).toBe(1000);
  expect(app.services.fileSharer.sharedFiles[0].mimeType).toBe('image/png');
});

test('a failed capture is reported, and can be tried again', async () => {
  const app = await openPngPreview();
  app.services.viewCapturer.shouldFail = true;

  await pressAndSettle(app, 'Share PNG');

  expect(screen.getByText('The PNG was not exported')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PNG' })).toBeEnabled();
});

test('the menu exports the log as a PDF report', async () => {
  const app = await openStoredLog(ROWS);
  const exportLog = jest
    .spyOn(app.runtime.reportExporter, 'exportLog')
    .mockReturnValue(new Promise(() => {}));

  await pressAndSettle(app, 'More actions');
  await pressAndSettle(app, 'Export PDF report');

  expect(exportLog).toHaveBeenCalledWith(app.sessionId, expect.anything());
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});
