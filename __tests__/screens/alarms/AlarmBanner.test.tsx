import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { connectFakeCell, sendForce } from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';
import { openTab, press, renderApp, runInAct } from '../../support/renderApp';

/** Each named cell has a rule above 10 kN. */
async function renderWithCells(...names: string[]) {
  const testRuntime = createTestRuntime();
  const cells = [];
  for (const name of names) {
    const cell = await connectFakeCell(testRuntime, { name });
    testRuntime.runtime.alarms.addRule(cell.id, { threshold: 10 });
    cells.push(cell);
  }
  return { ...(await renderApp(testRuntime)), cells };
}

const getBanner = () => within(screen.getByTestId('alarm-banner'));

test('the banner shows the peak and duration on a tab and on a stack screen', async () => {
  const { cells, advance, navigate } = await renderWithCells('East leg');
  await runInAct(() =>
    [10.91, 10.64].forEach(forceKn => sendForce(cells[0], forceKn)),
  );
  await advance(4000);
  expect(getBanner().getByText('East leg: peak 10.91 kN')).toBeVisible();

  await navigate('Readiness');

  expect(getBanner().getByText('Over 10.00 kN for 4 s')).toBeVisible();
});

test('the banner stays after the force drops, until it is acknowledged', async () => {
  const { cells, advance } = await renderWithCells('East leg');
  await runInAct(() =>
    [11, 1].forEach(forceKn => sendForce(cells[0], forceKn)),
  );
  await advance(10_000);
  expect(getBanner().getByText(/^Was over 10.00 kN at/)).toBeVisible();

  await press('Acknowledge');

  expect(screen.queryByTestId('alarm-banner')).toBeNull();
});

test('four alarms are all named, and can be expanded and acknowledged', async () => {
  const { cells } = await renderWithCells('North', 'East', 'South', 'West');
  await runInAct(() => cells.forEach(cell => sendForce(cell, 11)));
  expect(getBanner().getByText('West: peak 11.00 kN')).toBeVisible();

  await press('3 more: South, East, North');
  expect(
    getBanner().getAllByRole('button', { name: 'Acknowledge' }),
  ).toHaveLength(4);
  await press('Acknowledge all');

  expect(screen.queryByTestId('alarm-banner')).toBeNull();
});

test('an alarm from the background is announced on return', async () => {
  const { cells, services } = await renderWithCells('East leg');
  await runInAct(() => services.appLifecycle.setForeground(false));
  await runInAct(() => sendForce(cells[0], 11));

  await runInAct(() => services.appLifecycle.setForeground(true));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'East leg: peak\u00a011.00\u00a0kN. Over 10.00 kN for 0 s.',
  );
});

test('the history lists an acknowledged alarm in the current unit', async () => {
  const { cells, runtime, advance } = await renderWithCells('East leg');
  await runInAct(() => sendForce(cells[0], 11));
  await advance(2000);
  await runInAct(() => sendForce(cells[0], 1));
  await press('Acknowledge');
  await runInAct(() => runtime.settings.updateSettings({ unit: 'kgf' }));

  await openTab('Alarms');
  await press('Alarm history');

  expect(screen.getByText('East leg: peak 1122 kgf')).toBeVisible();
  expect(screen.getByText('Over 1020 kgf · 2 s')).toBeVisible();
  expect(screen.getByText(/^Acknowledged \d\d:\d\d:02$/)).toBeVisible();
});
