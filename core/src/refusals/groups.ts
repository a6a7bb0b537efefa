export const groupRefusals = {} as const;
