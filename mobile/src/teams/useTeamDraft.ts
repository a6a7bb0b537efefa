import {
  completeTeams,
  createDraftTeam,
  getConfirmedIds,
  getSizeDifference,
  getTeamPlayerIds,
  regenerateTeams,
  selectRatings,
  toTeamInputs,
  usesSquads,
} from '@fullside/core';
import type { Matchday, PlayerRating, TeamInput } from '@fullside/core/wire';
import { randomUUID } from 'expo-crypto';
import { getErrorMessage, getServerTime } from '../api';
import { requestConfirmation, showToast } from '../components/ui';
import { i18n } from '../i18n';
import { useEnqueue } from '../sync';
import {
  applyMove,
  isArrangementStale,
  tryBuildTeams,
  type PlayerMove,
  type Selection,
} from './draft';
import { useStoredDraft } from './draft-store';
import { shareTeams } from './share';

/** The teams of an open matchday as the admin arranges them. Needs no connection. */
export function useTeamDraft(matchday: Matchday, ratings: PlayerRating[]) {
  const enqueue = useEnqueue(matchday.id);
  const [draft, saveDraft] = useStoredDraft(`${matchday.id}:${matchday.viewer.membershipId}`);
  const { selection, arrangement } = draft;
  const built = tryBuildTeams(matchday, ratings, selection);
  const inputs = arrangement?.teams ?? built.teams;
  const confirmedIds = arrangement?.confirmedIds ?? getConfirmedIds(matchday);
  const teams = inputs.map((input, index) => createDraftTeam(input, index, ratings));

  function saveTeams(arranged: TeamInput[]) {
    saveDraft({ selection, arrangement: { teams: arranged, confirmedIds } });
  }

  function regenerateDraft() {
    const current = inputs.map(getTeamPlayerIds);
    const players = selectRatings(ratings, current.flat());
    const seed = getServerTime().getTime();
    try {
      saveTeams(toTeamInputs(regenerateTeams(players, current.length, { current, seed })));
    } catch (error) {
      showToast(getErrorMessage(error), { tint: 'accent', icon: 'shuffle-outline' });
    }
  }

  function shareDraft() {
    saveTeams(inputs);
    shareTeams(matchday, teams);
  }

  async function lockDraft() {
    saveTeams(inputs);
    const confirmed = await requestConfirmation({
      title: i18n.t('teams.lock.title'),
      body: i18n.t('teams.lock.body'),
      confirmLabel: i18n.t('teams.lock.confirm'),
    });
    if (!confirmed) return;
    enqueue({
      type: 'lock',
      body: { teams: completeTeams(inputs, ratings, randomUUID), confirmedIds },
    });
  }

  return {
    teams,
    selection,
    refusal: built.refusal,
    isStale: arrangement !== undefined && isArrangementStale(matchday, arrangement, built.teams),
    isUneven: !usesSquads(matchday) && getSizeDifference(teams) > 1,
    rebuildDraft: (changes?: Partial<Selection>) =>
      saveDraft({ selection: { ...selection, ...changes } }),
    movePlayer: (move: PlayerMove) => saveTeams(applyMove(inputs, move)),
    regenerateDraft,
    shareDraft,
    lockDraft,
  };
}

export type TeamDraft = ReturnType<typeof useTeamDraft>;
