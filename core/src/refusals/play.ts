export const playRefusals = {} as const;
