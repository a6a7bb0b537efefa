export const awardRefusals = {} as const;
