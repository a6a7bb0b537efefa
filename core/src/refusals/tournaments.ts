import { limits } from '../limits';

export const tournamentRefusals = {
  squad_selection_invalid: [
    400,
    `Pick ${limits.teamCount.min} to ${limits.teamCount.max} of the tournament's teams.`,
  ],
  no_pairing_ready: [409, 'These teams have no tournament game to play against each other now.'],
  pairing_already_played: [409, 'That tournament game has already kicked off.'],
  next_round_started: [
    409,
    "That would change who went through, and the next round's game has already started.",
  ],
} as const;
