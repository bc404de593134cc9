import {
  DARK_COLORS,
  LIGHT_COLORS,
  type ColorRole,
} from '../../src/theme/colors';
import { TEXT_VARIANTS } from '../../src/theme/typography';

const SURFACES: ColorRole[] = ['background', 'surface', 'elevated'];
const SLOT_ROLES: ColorRole[] = ['slot1', 'slot2', 'slot3', 'slot4'];
const TEXT_ROLES: ColorRole[] = [
  'text',
  'textSecondary',
  'accent',
  'danger',
  'warning',
  ...SLOT_ROLES,
];

const PAIRS: ColorRole[][] = [
  ...TEXT_ROLES.flatMap(text => SURFACES.map(surface => [text, surface])),
  ...SLOT_ROLES.map((slot): ColorRole[] => ['onSlot', slot]),
  ['onFill', 'primaryFill'],
  ['onFill', 'dangerFill'],
  ['onInverse', 'onFill'],
  ['accent', 'accentTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
];

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors: string[]) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  { scheme: 'dark', colors: DARK_COLORS },
  { scheme: 'light', colors: LIGHT_COLORS },
])(
  'all text of the $scheme theme has a contrast of at least 4.5:1',
  ({ colors }) => {
    const failingPairs = PAIRS.filter(
      ([text, surface]) => computeContrast(colors[text], colors[surface]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);

test('no text variant is smaller than 12 points', () => {
  const fontSizes = Object.values(TEXT_VARIANTS).map(
    ({ fontSize }) => fontSize,
  );

  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(12);
});
