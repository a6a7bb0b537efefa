const defineGroupKey = (segment: string) => (groupId: string) => ['group', groupId, segment];
const defineMatchdayKey = (segment: string) => (matchdayId: string) => [
  'matchday',
  matchdayId,
  segment,
];

/**
 * Every query key. A query that varies further appends to one of these, such as
 * `[...queryKeys.finances(groupId), 'ledger']`, and is then refetched along with it.
 */
export const queryKeys = {
  me: ['me'],
  inbox: ['inbox'],
  pushRegistration: ['pushRegistration'],
  notificationPermission: ['notificationPermission'],
  groups: ['groups'],
  pendingGroups: ['pendingGroups'],
  timeZones: ['timeZones'],
  invite: (code: string) => ['invite', code],
  photo: (path: string) => ['photo', path],

  groupRoot: (groupId: string) => ['group', groupId],
  group: defineGroupKey('details'),
  members: defineGroupKey('members'),
  upcoming: defineGroupKey('upcoming'),
  history: defineGroupKey('history'),
  rankings: defineGroupKey('rankings'),
  tournaments: defineGroupKey('tournaments'),
  finances: defineGroupKey('finances'),
  plan: defineGroupKey('plan'),

  allMatchdays: ['matchday'],
  matchdayRoot: (matchdayId: string) => ['matchday', matchdayId],
  matchday: defineMatchdayKey('sheet'),
  spotLog: defineMatchdayKey('log'),
  ratings: defineMatchdayKey('ratings'),
  awards: defineMatchdayKey('awards'),

  allTournaments: ['tournament'],
  tournament: (tournamentId: string) => ['tournament', tournamentId],
};
