export const roles = ['admin', 'member'] as const;
export type Role = (typeof roles)[number];

export const matchdayStates = ['draft', 'open', 'locked', 'live', 'finished', 'cancelled'] as const;
export type MatchdayState = (typeof matchdayStates)[number];

export type RsvpStatus = 'in' | 'waitlist' | 'out';

export const teamColors = ['orange', 'blue', 'green', 'white'] as const;
export type TeamColor = (typeof teamColors)[number];

export const fixtureStates = ['pending', 'live', 'done'] as const;
export type FixtureState = (typeof fixtureStates)[number];

export const eventTypes = ['goal', 'own_goal', 'tackle'] as const;
export type EventType = (typeof eventTypes)[number];

export const awardCategories = ['mvp', 'best_goal', 'best_defender'] as const;
export type AwardCategory = (typeof awardCategories)[number];

export const tournamentFormats = ['league', 'knockout'] as const;
export type TournamentFormat = (typeof tournamentFormats)[number];

export const tournamentStates = ['setup', 'running', 'finished'] as const;
export type TournamentState = (typeof tournamentStates)[number];

export const ledgerKinds = ['income', 'expense'] as const;
export type LedgerKind = (typeof ledgerKinds)[number];

export const paymentStates = ['pending', 'confirmed', 'rejected'] as const;
export type PaymentState = (typeof paymentStates)[number];

export const spotMoves = [
  'in',
  'waitlisted',
  'out',
  'promoted',
  'demoted',
  'removed',
  'checked_in',
  'cant_come',
  'no_show',
] as const;
export type SpotMoveKind = (typeof spotMoves)[number];
