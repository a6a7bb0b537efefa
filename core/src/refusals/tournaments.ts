export const tournamentRefusals = {} as const;
