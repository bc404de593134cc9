export const repeater = {} as const;
