import type { DraftTeam } from '@fullside/core';
import type { PlayerMove } from './draft';

/** All teams are one list, so that a player can be dragged past a team's header. */
export type TeamListItem =
  { kind: 'header'; team: DraftTeam } | { kind: 'player'; membershipId: string; isLast: boolean };

export function createListItems(teams: DraftTeam[]) {
  return teams.flatMap((team): TeamListItem[] => [
    { kind: 'header', team },
    ...team.players.map(({ membershipId }, index) => ({
      kind: 'player' as const,
      membershipId,
      isLast: index === team.players.length - 1,
    })),
  ]);
}

/** Includes `index`, so that a row that moves is mounted and measured again. */
export const getListItemKey = (item: TeamListItem, index: number) =>
  `${index}:${item.kind === 'header' ? item.team.color : item.membershipId}`;

/** The move that dropping the item at index `from` on index `to` means. */
export function getDropMove(
  items: TeamListItem[],
  from: number,
  to: number,
): PlayerMove | undefined {
  const dragged = items[from];
  if (dragged?.kind !== 'player') return undefined;

  // A drop above the first header counts as a drop just below it.
  const kindsAbove = items
    .filter((item) => item !== dragged)
    .slice(0, Math.max(to, 1))
    .map(({ kind }) => kind);
  return {
    membershipId: dragged.membershipId,
    teamIndex: kindsAbove.filter((kind) => kind === 'header').length - 1,
    playerIndex: kindsAbove.length - 1 - kindsAbove.lastIndexOf('header'),
  };
}
