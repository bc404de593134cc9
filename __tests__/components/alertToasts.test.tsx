import { screen } from '@testing-library/react-native';
import { press, runInAct } from '../support/renderApp';
import { renderLiveWithCell } from '../support/renderWithCell';

async function renderWithRule() {
  const app = await renderLiveWithCell();
  await runInAct(() =>
    app.runtime.alarms.addRule(app.cell.id, { threshold: 5 }),
  );
  return app;
}

test("a swinging load's toast shows its latest trigger, not a backlog", async () => {
  const { setForce, advance } = await renderWithRule();

  for (const peakKn of [6, 7, 8, 9]) {
    await setForce(4);
    await advance(1100);
    await setForce(peakKn);
  }

  expect(screen.getByTestId('toast')).toHaveTextContent(/9\.00 kN/);
  await advance(3500);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('acknowledging an alarm closes its toast', async () => {
  const { setForce } = await renderWithRule();
  await setForce(6);
  expect(screen.getByTestId('toast')).toBeOnTheScreen();

  await press('Acknowledge');

  expect(screen.queryByTestId('toast')).toBeNull();
});
