export const proofTests = {} as const;
