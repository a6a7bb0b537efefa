import { limits } from '../limits';

export const tournamentRefusals = {
  squad_selection_invalid: [
    400,
    `Pick ${limits.teamCount.min} to ${limits.teamCount.max} of the tournament's teams.`,
  ],
  squad_name_repeated: [400, 'Two teams are called "{{name}}". Give each its own name.'],
  squad_empty: [400, '"{{name}}" has no players yet.'],
  squad_player_repeated: [400, 'A player can be in only one team.'],
  tournament_matchday_missing: [400, 'Pick a matchday, or schedule a new one.'],
  tournament_matchday_not_open: [409, 'A matchday can join a tournament only while it is open.'],
  tournament_matchday_taken: [409, 'That matchday is already part of "{{name}}".'],
  tournament_matchday_played: [409, 'Tournament games have been played on that matchday.'],
  tournament_finished: [409, 'This tournament is over.'],
  tournament_started: [409, "This tournament has games, so it can't be deleted."],
  tournament_game_live: [409, 'A game of this tournament is live. Finish it first.'],
  no_pairing_ready: [409, 'These teams have no tournament game to play against each other now.'],
  pairing_already_played: [409, 'That tournament game has already kicked off.'],
  next_round_started: [
    409,
    "That would change who went through, and the next round's game has already started.",
  ],
} as const;
