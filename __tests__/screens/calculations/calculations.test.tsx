import { fireEvent, screen } from '@testing-library/react-native';
import { startSteadySimulators } from '../../support/cells';
import {
  createTestRuntime,
  grantOptions,
} from '../../support/createTestRuntime';
import {
  openTab,
  press,
  renderApp,
  runInAct,
  typeText,
} from '../../support/renderApp';

async function openCalculations({ isPro = true } = {}) {
  const testRuntime = createTestRuntime();
  if (isPro) {
    await grantOptions(testRuntime, 'pro');
  }
  const deviceIds = startSteadySimulators(testRuntime, 10, 6);
  const app = await renderApp(testRuntime);
  await openTab('Live');
  await press('Calculations', 'radio');
  return { ...app, deviceIds };
}

async function saveSum(app) {
  await press('New calculation');
  await press('Save');
  await app.advance(300);
}

test('a free user sees what calculations do and can open Upgrade', async () => {
  await openCalculations({ isPro: false });
  await press('Unlock with Pro');
  expect(
    screen.getByText('Saving plans and calculations needs Pro.'),
  ).toBeOnTheScreen();
});

test("a sum shows each leg's share", async () => {
  await saveSum(await openCalculations());
  expect(screen.getByText('63% of the load')).toBeOnTheScreen();
});

test('a double tap on Save creates one calculation', async () => {
  const { runtime } = await openCalculations();
  await press('New calculation');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await runInAct(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(runtime.calculations.listCalculations()).toHaveLength(1);
});

test('angles make the result a vertical load, labelled so', async () => {
  const app = await openCalculations();
  await press('New calculation');
  await typeText('Slot 1 angle', ' 60° ');
  await press('Save');
  await app.advance(300);
  expect(screen.getByTestId('calculation-result')).toHaveTextContent('11.00');
  expect(screen.getByText('Vertical load, 1 + 2')).toBeOnTheScreen();
});

test('an angle past 85° is refused and stays in its field', async () => {
  await openCalculations();
  await press('New calculation');
  await typeText('Slot 2 angle', '90');
  await press('Save');
  expect(screen.getByText('Enter a value from 0 to 85.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Slot 2 angle')).toHaveDisplayValue('90');
});

test('one input is refused', async () => {
  await openCalculations();
  await press('New calculation');
  await press('Remove slot 2');
  await press('Save');
  expect(screen.getByText('Choose at least two inputs.')).toBeOnTheScreen();
});

test('the inputs of a difference can be reordered', async () => {
  const app = await openCalculations();
  await press('New calculation');
  await press('Difference', 'radio');
  await press('Move slot 2 up');
  await press('Save');
  await app.advance(300);
  expect(screen.getByTestId('calculation-result')).toHaveTextContent('−4.00');
});

test('an input shows the name of the device now in its slot', async () => {
  const app = await openCalculations();
  await saveSum(app);
  await runInAct(() =>
    app.runtime.devices.rename(app.deviceIds[1], 'East leg'),
  );
  expect(screen.getByText('East leg')).toBeOnTheScreen();
});

test('a pinned calculation appears under the Multiplex tiles', async () => {
  await saveSum(await openCalculations());
  await press('Multiplex', 'radio');
  expect(screen.getByTestId('calculation-result')).toHaveTextContent('16.00');
});

test('a calculation in alarm says so in words', async () => {
  const app = await openCalculations();
  await saveSum(app);
  const [{ id }] = app.runtime.calculations.listCalculations();
  await runInAct(() => app.runtime.alarms.addRule(id, { threshold: 15 }));
  await app.advance(300);
  expect(screen.getByText('Alarm: Above 15.00 kN')).toBeOnTheScreen();
});

test('deleting asks first and then removes the calculation', async () => {
  const app = await openCalculations();
  await saveSum(app);
  await press('Actions for Total load');
  await press('Delete');
  expect(app.runtime.calculations.listCalculations()).toHaveLength(1);
  await press('Delete');
  expect(screen.getByText('No calculations yet')).toBeOnTheScreen();
});
