import { getTeamStrength, isRosterEditable, listPresentPlayers } from '@fullside/core';
import type { Team } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib, IconButton, Rows, Text } from '../../components/ui';
import { joinParts } from '../../lib';
import { useRatings } from '../../teams';
import type { SectionProps } from './matchday-props';
import { PlayerRow } from './PlayerRow';

type TeamRosterProps = SectionProps & { team: Team };

export function TeamRoster({ matchday, team, onOpenSheet }: TeamRosterProps) {
  const { t } = useTranslation();
  const ratings = useRatings(matchday.id).data;
  const presentIds = listPresentPlayers(matchday, team).map((player) => player.membershipId);
  const isAdmin = matchday.viewer.role === 'admin';
  return (
    <Rows testID={`team-${team.color}`}>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <Bib color={team.color} size={30} />
        <View className="flex-1">
          <Text variant="bar" role="heading" aria-level={2}>
            {team.name}
          </Text>
          <Text variant="caption" color="muted">
            {joinParts([
              t('count.players', { count: presentIds.length }),
              isAdmin &&
                ratings &&
                t('rsvps.lists.strength', { strength: getTeamStrength(ratings, presentIds) }),
            ])}
          </Text>
        </View>
        {isAdmin && isRosterEditable(matchday) && (
          <IconButton
            icon="person-add-outline"
            label={t('rsvps.substitute.add', { team: team.name })}
            onPress={() => onOpenSheet({ type: 'substitute', vacancy: { team } })}
          />
        )}
      </View>
      {team.players.map(({ membershipId }, index) => (
        <PlayerRow
          key={membershipId}
          matchday={matchday}
          membershipId={membershipId}
          position={index + 1}
          onOpenSheet={onOpenSheet}
        />
      ))}
    </Rows>
  );
}
