import { getNextItemName } from '../../../src/core/proofTests/getNextItemName';
import {
  createSetupFormSchema,
  getSetupFormValues,
  type SetupFormValues,
} from '../../../src/core/proofTests/setupForm';
import { createSetup } from '../../support/proofTests';

const SETUP = createSetup('cell-1');

function parseForm(changes: Partial<SetupFormValues>, tareOffset = 0) {
  const device = { id: 'cell-1', tareOffset };
  return createSetupFormSchema({
    unit: 'kN',
    initial: SETUP,
    device,
  }).safeParse({
    ...getSetupFormValues(SETUP, 'kN'),
    ...changes,
  });
}

test.each<[keyof SetupFormValues, string]>([
  ['item', '  '],
  ['target', '0'],
  ['target', '-5'],
  ['target', '1,250'],
  ['holdMinutes', '-1'],
  ['holdMinutes', '481'],
  ['holdSeconds', '0.5'],
  ['allowedDrop', ''],
  ['allowedDrop', '-1'],
  ['allowedDrop', '100'],
  ['maximum', '0'],
  ['maximum', '10'],
])('%s refuses "%s"', (field, text) => {
  const { error } = parseForm({ [field]: text });
  expect(error?.issues.map(({ path }) => path)).toEqual([[field]]);
});

test('a hold time of zero is refused', () => {
  const { error } = parseForm({ holdMinutes: '', holdSeconds: '0' });
  expect(error?.issues[0].message).toBe('Enter a hold time.');
});

test('minutes and seconds add up', () => {
  const { data } = parseForm({ holdMinutes: '1,5', holdSeconds: ' 90 ' });
  expect(data?.criteria.holdMs).toBe(180_000);
});

test('the maximum must leave room for the tare', () => {
  const { error } = parseForm({ maximum: '12' }, 2.5);
  expect(error?.issues[0].message).toContain('more than 12.50 kN');
});

test('a remembered setup is unchanged by a form in another unit', () => {
  const device = { id: 'cell-1', tareOffset: 0 };
  const initial = {
    ...SETUP,
    criteria: { ...SETUP.criteria, targetKn: 10.123 },
  };
  const schema = createSetupFormSchema({ unit: 'lbf', initial, device });
  expect(schema.parse(getSetupFormValues(initial, 'lbf'))).toEqual(initial);
});

test.each([
  ['Anchor 1', 'Anchor 2'],
  ['Anchor 009', 'Anchor 010'],
  ['M12 bolt 99 (north)', 'M12 bolt 100 (north)'],
  ['Sling 3 of 12', 'Sling 4 of 12'],
  ['Anchor', 'Anchor 2'],
  ['SN 12345678901234567890', 'SN 12345678901234567891'],
])('the item after "%s" is "%s"', (item, expected) => {
  expect(getNextItemName(item)).toBe(expected);
});
