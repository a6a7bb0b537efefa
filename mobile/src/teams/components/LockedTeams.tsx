import {
  findPlayer,
  getTeamPlayerIds,
  getTeamStrength,
  listPresentPlayers,
  standingOf,
} from '@fullside/core';
import type { Matchday, PlayerRating, Team } from '@fullside/core/wire';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Row, Rows } from '../../components/ui';
import { Avatar } from '../../photos';
import { useMatchdayControls } from '../../play';
import { shareTeams } from '../share';
import { MatchdayButton } from './MatchdayButton';
import { StrengthCard } from './StrengthCard';
import { TeamHeader } from './TeamHeader';
import { TeamsFrame } from './TeamsFrame';

function PlayerRow({ matchday, membershipId }: { matchday: Matchday; membershipId: string }) {
  const { t } = useTranslation();
  const player = findPlayer(matchday, membershipId);
  const isViewer = membershipId === matchday.viewer.membershipId;
  if (!player) return null;
  return (
    <Row
      title={player.displayName}
      subtitle={player.isGuest ? t('teams.guest') : undefined}
      leading={<Avatar person={player} />}
      highlighted={isViewer}
      trailing={
        standingOf(matchday, membershipId)?.rsvp.cantCome ? (
          <Badge tint="bad" label={t('teams.cantCome')} />
        ) : (
          isViewer && <Badge tint="accent" label={t('teams.you')} />
        )
      }
    />
  );
}

/** The stored strength stays as it was at Lock: its changes would reveal single ratings. */
function getCurrentTeam(matchday: Matchday, stored: Team, ratings?: PlayerRating[]): Team {
  const team = { ...stored, players: listPresentPlayers(matchday, stored) };
  return ratings ? { ...team, strength: getTeamStrength(ratings, getTeamPlayerIds(team)) } : team;
}

export function LockedTeams({
  matchday,
  ratings,
}: {
  matchday: Matchday;
  ratings?: PlayerRating[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: matchdayId, state, viewer } = matchday;
  const { startMatchday } = useMatchdayControls(matchdayId, { replace: true });
  const teams = matchday.teams.map((team) => getCurrentTeam(matchday, team, ratings));
  const canManage = viewer.role === 'admin' && state !== 'finished';

  const footer =
    state === 'live' ? (
      <Button
        variant="gold"
        label={t('teams.openLive')}
        onPress={() => navigation.dispatch(StackActions.popTo('Live', { matchdayId }))}
      />
    ) : (
      canManage && (
        <Button
          variant="gold"
          icon="play-outline"
          label={t('play.start')}
          onPress={startMatchday}
        />
      )
    );

  return (
    <TeamsFrame matchday={matchday} footer={footer} onShare={() => shareTeams(matchday, teams)}>
      <View className="gap-3">
        {teams.every(({ strength }) => strength > 0) && (
          <StrengthCard
            title={t(ratings ? 'teams.strength' : 'teams.strengthAtLock')}
            teams={teams}
          />
        )}
        {teams.map((team) => (
          <Rows key={team.id} testID={`team-${team.color}`}>
            <TeamHeader team={team} />
            {team.players.map(({ membershipId }) => (
              <PlayerRow key={membershipId} matchday={matchday} membershipId={membershipId} />
            ))}
          </Rows>
        ))}
      </View>
      {canManage && <MatchdayButton matchdayId={matchdayId} label={t('teams.changePlayers')} />}
    </TeamsFrame>
  );
}
