export const calculations = {} as const;
