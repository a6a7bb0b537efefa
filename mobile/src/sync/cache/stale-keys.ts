import type { SocketMessage } from '@fullside/core/wire';
import { queryKeys } from '../../api';

/** The queries that a socket message outdates. */
export function getStaleKeys({ type, groupId, matchdayId = '' }: SocketMessage) {
  const stats = [
    queryKeys.rankings(groupId),
    queryKeys.history(groupId),
    queryKeys.tournaments(groupId),
    queryKeys.allTournaments,
  ];
  switch (type) {
    case 'rsvp.changed':
      return [queryKeys.matchdayRoot(matchdayId)];
    case 'teams.locked':
      return [queryKeys.matchday(matchdayId)];
    case 'event.added':
    case 'event.undone':
    case 'fixture.done':
      return [queryKeys.matchday(matchdayId), ...stats];
    case 'matchday.changed':
      return [
        queryKeys.matchdayRoot(matchdayId),
        queryKeys.groups,
        queryKeys.upcoming(groupId),
        queryKeys.plan(groupId),
        ...stats,
      ];
    case 'payment.changed':
      return [queryKeys.finances(groupId), queryKeys.group(groupId)];
    case 'notice.created':
      return [queryKeys.inbox];
    // A newer server may send a type that this release doesn't know.
    case 'resync':
    default:
      return [
        queryKeys.groups,
        queryKeys.groupRoot(groupId),
        queryKeys.allMatchdays,
        queryKeys.allTournaments,
        queryKeys.inbox,
      ];
  }
}
