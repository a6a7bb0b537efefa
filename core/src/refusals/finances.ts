export const financeRefusals = {} as const;
