/** Every bound on input. Wire schemas and forms both read these. */
export const limits = {
  nameLength: 60,
  emailLength: 254,
  venueLength: 200,
  noteLength: 500,
  rulesLength: 10_000,
  pastedNames: 200,
  photoBytes: 20 * 1024 * 1024,
  photoPixels: 60_000_000,
  jsonBytes: 100_000,
  amountMinorUnits: 99_999_999_999,
  signInCodeLength: 6,
  inviteCodeLength: 6,
  skill: { min: 1, max: 10 },
  spotLimit: { min: 2, max: 60 },
  teamCount: { min: 2, max: 4 },
  matchLengthMin: { min: 1, max: 180 },
  eventMinute: { min: 0, max: 300 },
  priorityWindowHours: { min: 0, max: 168 },
  checkInWindowMin: { min: 5, max: 1440 },
  tournamentTeams: { min: 2, max: 16 },
} as const;

export type Range = { min: number; max: number };

export const freePlan = { matchdaysPerMonth: 4, runningTournaments: 1, members: 25 } as const;
