import { screen } from '@testing-library/react-native';
import type { RuleSettings } from '../../../src/types/alarm';
import { EMPTY_CELL_DETAILS } from '../../../src/types/cell';
import { connectFakeCell } from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';
import {
  openTab,
  press,
  renderApp,
  runInAct,
  typeText,
} from '../../support/renderApp';

/** Opens the form of North leg, which holds 2 kN: for a rule with `settings`, or else for a new one. */
async function openRuleForm(
  settings?: Pick<RuleSettings, 'threshold' | 'hysteresis'>,
  testRuntime = createTestRuntime(),
) {
  const cell = await connectFakeCell(testRuntime, {
    name: 'North leg',
    forceKn: 2,
  });
  await connectFakeCell(testRuntime, { name: 'East leg' });
  if (settings) {
    testRuntime.runtime.alarms.addRule(cell.id, settings);
  }
  const app = await renderApp(testRuntime);
  await openTab('Alarms');
  await press(settings ? /^Edit North leg/ : 'Add alarm to North leg');
  await app.advance(200);
  return { ...app, cell, listRules: () => app.runtime.alarms.listRules() };
}

test('a saved rule appears in the list with its options', async () => {
  const { listRules } = await openRuleForm();

  await press('Below', 'radio');
  await typeText('Threshold', ' 0,5 ');
  await press('Repeat until acknowledged', 'switch');
  await press('Save alarm');

  expect(screen.getByText('Below 0.50 kN')).toBeVisible();
  expect(listRules()).toMatchObject([
    { threshold: 0.5, hysteresis: 0.01, repeat: true },
  ]);
});

test('the form shows the live value and the rearm point', async () => {
  await openRuleForm();

  await typeText('Threshold', '3');

  expect(screen.getByText('2.00')).toBeVisible();
  expect(
    screen.getByText('Fires again only after dropping below 2.94 kN.'),
  ).toBeVisible();
});

test('the form warns when the force is already past the threshold', async () => {
  await openRuleForm();

  await typeText('Threshold', '1');

  expect(screen.getByText('Will fire on save')).toBeVisible();
});

test.each([
  ['', '', 'Enter a number.'],
  ['1,250', '', /could mark thousands or decimals/],
  ['3', '-1', /Enter a value from 0/],
  ['3', '3', /would not rearm when the load comes off/],
])(
  'threshold "%s" with hysteresis "%s" is refused',
  async (threshold, hysteresis, message) => {
    const { listRules } = await openRuleForm();

    await typeText('Threshold', threshold);
    await typeText('Hysteresis', hysteresis);
    await press('Save alarm');

    expect(screen.getByText(message)).toBeVisible();
    expect(listRules()).toEqual([]);
  },
);

test('saving in another unit keeps the fields that were not edited', async () => {
  const testRuntime = createTestRuntime();
  testRuntime.runtime.settings.updateSettings({ unit: 'lbf' });
  const limit = { threshold: 500 / 101.97, hysteresis: 0.123456 };
  const { listRules } = await openRuleForm(limit, testRuntime);

  await press('Vibration', 'switch');
  await press('Save alarm');

  expect(listRules()).toMatchObject([{ ...limit, vibrate: false }]);
});

test('"After tare" is offered only for a tared device', async () => {
  const { runtime, cell, listRules } = await openRuleForm();
  expect(screen.queryByRole('radio', { name: 'After tare' })).toBeNull();

  await runInAct(() => runtime.devices.tare(cell.id));
  await press('After tare', 'radio');
  await typeText('Threshold', '3');
  await press('Save alarm');

  expect(listRules()).toMatchObject([{ basis: 'net' }]);
  expect(screen.getByText('Above 3.00 kN after tare')).toBeVisible();
});

test('choosing a sound plays it', async () => {
  const { services } = await openRuleForm();

  await press('Bell', 'radio');

  expect(services.soundPlayer.playedSounds).toEqual(['bell']);
});

test('a rule can be copied to the other devices', async () => {
  await openRuleForm();

  await typeText('Threshold', '3');
  await press('Copy to the other devices', 'switch');
  await press('Save alarm');

  expect(
    screen.getByRole('switch', { name: 'East leg: Above 3.00 kN' }),
  ).toBeChecked();
});

test('deleting asks first', async () => {
  const { listRules } = await openRuleForm({ threshold: 3, hysteresis: 0.1 });

  await press('Delete alarm');
  expect(listRules()).toHaveLength(1);
  await press('Delete');

  expect(listRules()).toEqual([]);
});

test('leaving with typed text asks first', async () => {
  await openRuleForm();
  await typeText('Threshold', '3');

  await press('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test("the form warns when the threshold exceeds the cell's capacity", async () => {
  const { runtime, cell } = await openRuleForm();
  await runInAct(() =>
    runtime.cells.saveDetails(cell.id, {
      ...EMPTY_CELL_DETAILS,
      capacityKn: 30,
    }),
  );

  await typeText('Threshold', '35');

  expect(screen.getByText(/35.00 kN.*capacity.*30.00 kN/)).toBeVisible();
});
