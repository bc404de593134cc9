import { screen, within } from '@testing-library/react-native';
import { createTestRuntime, type TestRuntime } from './createTestRuntime';
import { decodeUtf8, parseCsv, settleFileWork, storeLog } from './logs';
import { press, renderApp, runInAct, type RenderedApp } from './renderApp';

/** Waits for the debounce of the selected range, and for each chained read. */
export async function settleAnalysis(app: RenderedApp) {
  await app.advance(200);
  for (let round = 0; round < 3; round++) {
    await runInAct(settleFileWork);
  }
}

export async function openLogDetail(
  testRuntime: TestRuntime,
  sessionId: string,
) {
  const app = await renderApp(testRuntime);
  await app.navigate('LogDetail', { sessionId });
  await settleAnalysis(app);
  return app;
}

/** Stores `rows` as `storeLog` does, and opens the log. `prepare` runs in between. */
export async function openStoredLog(
  rows: Parameters<typeof storeLog>[1],
  {
    deviceCount = 1,
    prepare,
  }: {
    deviceCount?: number;
    prepare?(testRuntime: TestRuntime, sessionId: string): unknown;
  } = {},
) {
  const testRuntime = createTestRuntime();
  await settleFileWork();
  const sessionId = await storeLog(testRuntime, rows, { deviceCount });
  await prepare?.(testRuntime, sessionId);
  return { ...(await openLogDetail(testRuntime, sessionId)), sessionId };
}

export async function pressAndSettle(
  app: RenderedApp,
  name: string | RegExp,
  role?: string,
) {
  await press(name, role);
  await settleAnalysis(app);
}

/** The value and unit under a statistic's label, such as `2.00 kN`. */
export function readStatistic(label: string) {
  let row = screen.getByText(label).parent!;
  while (row.type !== 'View') {
    row = row.parent!;
  }
  return within(row)
    .getAllByText(/./)
    .slice(1)
    .map(text => text.props.children)
    .join(' ');
}

export function readSharedCsvRows({ services }: TestRuntime) {
  const [file] = services.fileSharer.sharedFiles;
  return parseCsv(decodeUtf8(file.bytes));
}
