import { screen } from '@testing-library/react-native';
import { createProofHarness } from '../../support/proofTests';
import { openTab, press, renderApp } from '../../support/renderApp';

async function renderWithRunningTest() {
  const harness = await createProofHarness();
  const testId = await harness.startTest();
  const app = await renderApp(harness);
  const expectTestScreen = () =>
    expect(app.navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ProofTest',
      params: { testId },
    });
  return { ...app, cell: harness.cell, expectTestScreen };
}

test('the recording strip opens the running test', async () => {
  const { expectTestScreen } = await renderWithRunningTest();
  await press('Recording North leg');
  expectTestScreen();
});

test('the dashboard offers the test in place of Stop log', async () => {
  const { navigate, cell, expectTestScreen } = await renderWithRunningTest();
  await navigate('Dashboard', { deviceId: cell.id });
  expect(screen.queryByRole('button', { name: 'Stop log' })).toBeNull();
  await press('Open test');
  expectTestScreen();
});

test('the Logs list offers the test in place of Stop', async () => {
  const { expectTestScreen } = await renderWithRunningTest();
  await openTab('Logs');
  expect(screen.queryByRole('button', { name: /^Stop/ })).toBeNull();
  await press('Open test');
  expectTestScreen();
});
