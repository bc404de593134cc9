import { formatForce } from '../../../src/core/units/force';

test.each([
  [4.214, 'kN', '4.21'],
  [100, 'kgf', '10197'],
  [-90, 'lbf', '−20233'],
  [-0.004, 'kN', '0.00'],
  [-0.004, 'kgf', '0'],
  [null, 'kN', '—'],
] as const)('%s kN in %s is shown as %s', (forceKn, unit, expectedText) => {
  expect(formatForce(forceKn, unit)).toBe(expectedText);
});
