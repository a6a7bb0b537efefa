export const matchdayRefusals = {} as const;
