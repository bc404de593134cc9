export const RADIUS = { card: 20, row: 14, full: 999 } as const;
export const SPACING = { gutter: 16, cardGap: 12, rowGap: 8 } as const;
export const MIN_TOUCH_SIZE = 44;
