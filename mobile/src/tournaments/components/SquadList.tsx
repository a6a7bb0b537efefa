import type { Tournament } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Text } from '../../components/ui';
import { Avatar } from '../../photos';
import { getOwnSquadId } from '../selectors';

export function SquadList({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const ownSquadId = getOwnSquadId(tournament);
  return (
    <View className="gap-3">
      {tournament.squads.map(({ id, name, membershipIds }) => (
        <Card key={id} testID="squad">
          <View className="flex-row items-center gap-3">
            <Text variant="bar" role="heading" aria-level={2} className="flex-1">
              {name}
            </Text>
            {id === ownSquadId && <Badge tint="accent" label={t('tournaments.yourTeam')} />}
          </View>
          <View className="flex-row flex-wrap gap-y-3">
            {tournament.players
              .filter(({ membershipId }) => membershipIds.includes(membershipId))
              .map((player) => (
                <View key={player.membershipId} className="w-1/2 flex-row items-center gap-2 pr-2">
                  <Avatar person={player} size="small" />
                  <Text variant="small" numberOfLines={2} className="flex-1">
                    {player.displayName}
                  </Text>
                </View>
              ))}
          </View>
        </Card>
      ))}
    </View>
  );
}
