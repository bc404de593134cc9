import { screen, waitFor } from '@testing-library/react-native';
import { connectFakeCell } from '../support/cells';
import { createProofHarness, type ProofHarness } from '../support/proofTests';
import { readPdfPages } from '../support/readPdf';
import {
  press,
  renderApp,
  runInAct,
  typeText,
  type RenderedApp,
} from '../support/renderApp';
import { runPassingTest } from '../support/reports';

const REPORT_TIMEOUT_MS = 60_000;

let harness: ProofHarness;
let app: RenderedApp;

beforeEach(async () => {
  harness = await createProofHarness();
  app = await renderApp(harness);
});

async function fillSetup() {
  await app.navigate('ProofTestSetup', {});
  await typeText('Item tested', 'Anchor 1');
  await typeText('Target load', '10');
  await typeText('Hold seconds', '3');
  await typeText('Allowed drop', '5');
}

async function addPhoto() {
  await press('Add photo');
  await press('Take photo');
}

function applyForce(forceKn: number, durationMs: number) {
  return runInAct(() => harness.applyForce(forceKn, durationMs));
}

function listPhotoPaths() {
  const paths = [...harness.services.fileSystem.files.keys()];
  return paths.filter(path => path.includes('proof-photos'));
}

async function readSharedReport() {
  const { sharedFiles } = harness.services.fileSharer;
  await waitFor(() => expect(sharedFiles).toHaveLength(1), {
    timeout: REPORT_TIMEOUT_MS,
  });
  return readPdfPages(Buffer.from(sharedFiles[0].bytes, 'latin1'));
}

test('a free user runs a test to a pass and shares its report with the photo', async () => {
  await fillSetup();
  await addPhoto();
  await press('Start test');
  expect(screen.getByText('Raise the load to 10.00 kN')).toBeVisible();

  await applyForce(10.2, 2200);
  expect(screen.getByTestId('hold-timer')).toHaveTextContent('0:02');

  await applyForce(10.2, 1000);
  await press('Finish test');
  expect(screen.getByRole('heading', { name: 'Passed' })).toBeVisible();

  await press('Share PDF');
  const pages = await readSharedReport();
  expect(pages[0].lines).toContain('PASSED');
  expect(pages.flatMap(({ images }) => images)).toHaveLength(1);
});

test('stopping after a drop asks first, and shows the reason', async () => {
  await fillSetup();
  await press('Start test');
  await applyForce(10, 500);
  await applyForce(9, 500);

  await press('Stop test');
  expect(
    screen.getByText('The test will be recorded as failed.'),
  ).toBeVisible();
  await press('Stop');

  expect(screen.getByText(/^The load fell below 9.50 kN/)).toBeVisible();
});

test('a test continues after its screen is closed', async () => {
  await fillSetup();
  await press('Start test');
  await press('Back');
  await applyForce(10, 3200);

  await app.navigate('ProofTests');
  await press('Anchor 1');

  expect(screen.getByText(/^Hold complete. Release/)).toBeVisible();
});

test('"Next item" opens the same setup with the next number', async () => {
  await runInAct(() => runPassingTest(harness, { client: 'Harbour Arena' }));
  await app.navigate('ProofTests');
  await press('Anchor 1');

  await press('Next item');

  expect(screen.getByLabelText('Item tested')).toHaveDisplayValue('Anchor 2');
  expect(screen.getByLabelText('Target load')).toHaveDisplayValue('10');
  expect(screen.getByLabelText('Client')).toHaveDisplayValue('Harbour Arena');
});

test('an invalid setup shows its error and starts nothing', async () => {
  await fillSetup();
  await typeText('Target load', '0');
  await press('Start test');
  expect(screen.getByText('Enter a value from 0.01 to 10000.')).toBeVisible();
  expect(app.runtime.recorder.store.getState().sessionIds).toEqual([]);
});

test('a device that is recording cannot start a test, and the form says why', async () => {
  await runInAct(() => app.runtime.recorder.start([harness.cell.id]));
  await fillSetup();
  expect(screen.getByText(/^This device is already recording/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start test' })).toBeDisabled();
});

test('while another device records, a free user is offered Multi-Log', async () => {
  await runInAct(async () => {
    const otherCell = await connectFakeCell(harness);
    await app.runtime.recorder.start([otherCell.id]);
  });
  await fillSetup();
  await press('Start test');
  expect(app.navigationRef.getCurrentRoute()?.name).toBe('Upgrade');
});

test('discarding the setup deletes its photo', async () => {
  await fillSetup();
  await addPhoto();
  expect(listPhotoPaths()).toHaveLength(1);

  await press('Back');
  await press('Discard');

  expect(listPhotoPaths()).toEqual([]);
});

test('saved cell details warn of a target above the capacity and of an overdue calibration', async () => {
  await fillSetup();
  await press('Cell details');
  await typeText('Capacity', '8');
  await typeText('Calibration due', '2026-12-31');
  await press('Save');

  expect(screen.getByText(/above its capacity of 8.00 kN/)).toBeVisible();
  expect(screen.getByText(/was due on 31 Dec 2026/)).toBeVisible();
});

test('the alarm form warns of a threshold above the capacity', async () => {
  const targetId = harness.cell.id;
  app.runtime.cells.saveDetails(targetId, {
    serialNumber: '',
    capacityKn: 30,
    calibrationDueDate: null,
  });
  await app.navigate('AlarmRule', { targetId });
  await typeText('Threshold', '35');
  expect(screen.getByText(/above its capacity of 30.00 kN/)).toBeVisible();
});

test('selected tests are shared as one report', async () => {
  for (const item of ['Anchor 1', 'Anchor 2', 'Anchor 3']) {
    await runInAct(() => runPassingTest(harness, { item }));
  }
  await app.navigate('ProofTests');
  await press('Select tests for a report');
  await press('Anchor 1', 'checkbox');
  await press('Anchor 3', 'checkbox');

  await press('Share PDF of 2 tests');

  expect((await readSharedReport()).map(({ lines }) => lines[0])).toEqual([
    'Summary of 2 tests',
    'Anchor 1',
    'Anchor 3',
  ]);
});

test('a log’s menu shares its report', async () => {
  await runInAct(() => runPassingTest(harness));
  const [{ id }] = app.runtime.logs.store.getState().sessions;
  await app.navigate('LogDetail', { sessionId: id });
  await press('More actions');

  await press('Export PDF report');

  expect((await readSharedReport())[0].lines).toContain('LOAD LOG REPORT');
});

test('a report that cannot be saved shows the cause', async () => {
  await runInAct(() => runPassingTest(harness));
  await app.navigate('ProofTests');
  await press('Anchor 1');
  harness.services.fileSystem.freeByteCount = 0;

  await press('Share PDF');

  expect(await screen.findByTestId('toast')).toHaveTextContent(
    /not enough free storage/,
  );
});

test('deleting a test asks first, and returns to the list', async () => {
  await runInAct(() => runPassingTest(harness));
  await app.navigate('ProofTests');
  await press('Anchor 1');

  await press('Delete test');
  await press('Delete');

  expect(screen.getByText('No proof tests yet')).toBeVisible();
});
