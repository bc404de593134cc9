import { rgb, type RGB } from 'pdf-lib';
import type { Slot } from '../../../types/device';
import type { ReportTone, TableCell } from '../../../types/report';

// Lengths are in points, from the top left corner of an A4 page.

export const PAGE = { width: 595.28, height: 841.89 } as const;
export const MARGIN = 44;
export const CONTENT_WIDTH = PAGE.width - 2 * MARGIN;
export const CONTENT_TOP = 78;
export const CONTENT_BOTTOM = PAGE.height - 54;
export const BLOCK_GAP = 12;

function parseColor(hex: number): RGB {
  return rgb((hex >> 16) / 255, ((hex >> 8) & 255) / 255, (hex & 255) / 255);
}

/** The app's light theme, for white paper. */
export const COLORS = {
  text: parseColor(0x111111),
  textSecondary: parseColor(0x5c5c61),
  border: parseColor(0xd9d9de),
  surface: parseColor(0xf3f3f5),
  paper: parseColor(0xffffff),
};

export const TONE_COLORS: Record<ReportTone, { text: RGB; tint: RGB }> = {
  success: { text: parseColor(0x07700c), tint: parseColor(0xdff1e3) },
  danger: { text: parseColor(0xb71c1c), tint: parseColor(0xfde7e6) },
  warning: { text: parseColor(0x8a5200), tint: parseColor(0xfff1d6) },
};

export const SLOT_COLORS: Record<Slot, RGB> = {
  1: parseColor(0x0b5fd0),
  2: parseColor(0x7b2fd0),
  3: parseColor(0x006e75),
  4: parseColor(0xb81e6e),
};

export interface TextStyle {
  weight: 'regular' | 'bold';
  size: number;
  lineHeight: number;
  color: RGB;
}

export const TEXT = {
  title: { weight: 'bold', size: 19, lineHeight: 25, color: COLORS.text },
  verdict: { weight: 'bold', size: 15, lineHeight: 20, color: COLORS.paper },
  heading: { weight: 'bold', size: 10, lineHeight: 15, color: COLORS.text },
  lead: { weight: 'regular', size: 9.5, lineHeight: 14, color: COLORS.text },
  body: { weight: 'regular', size: 8.5, lineHeight: 12.5, color: COLORS.text },
  label: {
    weight: 'regular',
    size: 8.5,
    lineHeight: 12.5,
    color: COLORS.textSecondary,
  },
  caption: {
    weight: 'regular',
    size: 7.5,
    lineHeight: 11,
    color: COLORS.textSecondary,
  },
} satisfies Record<string, TextStyle>;

export function getCellText(cell: TableCell): string {
  return typeof cell === 'string' ? cell : cell.text;
}

export function getCellStyle(cell: TableCell): TextStyle {
  return typeof cell === 'string'
    ? TEXT.body
    : { ...TEXT.body, weight: 'bold', color: TONE_COLORS[cell.tone].text };
}
