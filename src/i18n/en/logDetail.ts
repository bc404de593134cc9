export const logDetail = {} as const;
