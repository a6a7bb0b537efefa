import type { ResolvedPairing, Tournament } from '@fullside/core/wire';
import { i18n } from '../i18n';

export const getSquadName = ({ squads }: Tournament, squadId: string | null) =>
  squads.find(({ id }) => id === squadId)?.name ?? i18n.t('tournaments.toBeDecided');

export const getOwnSquadId = ({ squads, viewer }: Tournament) =>
  squads.find(({ membershipIds }) => membershipIds.includes(viewer.membershipId))?.id;

export const getNextMatchday = ({ state, matchdays }: Tournament) =>
  state === 'finished' ? undefined : matchdays.find((matchday) => matchday.state !== 'finished');

export const formatSummary = ({ format, squads }: Tournament) =>
  i18n.t('tournaments.summary', {
    format: i18n.t(`tournaments.formats.${format}`),
    count: squads.length,
  });

function getKnockoutRoundName(pairingCount: number) {
  if (pairingCount === 1) return i18n.t('tournaments.final');
  if (pairingCount === 2) return i18n.t('tournaments.semiFinals');
  if (pairingCount === 4) return i18n.t('tournaments.quarterFinals');
  return i18n.t('tournaments.roundOf', { count: pairingCount * 2 });
}

export function groupPairingsByRound(tournament: Tournament) {
  const rounds = [...new Set(tournament.pairings.map(({ round }) => round))];
  return rounds.map((round) => {
    const pairings = tournament.pairings.filter((pairing) => pairing.round === round);
    const name =
      tournament.format === 'league'
        ? i18n.t('tournaments.round', { round })
        : getKnockoutRoundName(pairings.length);
    return { round, name, pairings };
  });
}

function getPairingNote(tournament: Tournament, pairing: ResolvedPairing) {
  const { status, homeScore, awayScore, winnerSquadId } = pairing;
  if (status === 'live') return i18n.t('tournaments.live');
  if (status === 'undecided') return i18n.t('tournaments.winnerMissing');
  if (status !== 'done' || homeScore !== awayScore || !winnerSquadId) return null;
  return i18n.t('tournaments.advancesAfterDraw', { name: getSquadName(tournament, winnerSquadId) });
}

export function describePairing(tournament: Tournament, pairing: ResolvedPairing) {
  const { status, homeSquadId, awaySquadId, homeScore, awayScore } = pairing;
  return {
    homeName: getSquadName(tournament, homeSquadId),
    awayName: status === 'bye' ? i18n.t('tournaments.bye') : getSquadName(tournament, awaySquadId),
    score: homeScore === null ? i18n.t('tournaments.versus') : `${homeScore}–${awayScore}`,
    note: getPairingNote(tournament, pairing),
  };
}
