import type { RankedPlayer } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, Section, NameText, Text, Touchable } from '../../components/ui';
import { Avatar } from '../../photos';
import { formatRank, formatStats } from '../format';
import { useRankings } from '../hooks';

function LeaderTile({ player, onPress }: { player: RankedPlayer; onPress: () => void }) {
  const rank = formatRank(player.rank);
  const points = formatStats(player, ['points']);
  return (
    <Touchable
      aria-label={`${rank}, ${player.displayName}, ${points}`}
      onPress={onPress}
      className="flex-1 items-center gap-1 px-1.5 py-4"
    >
      <Avatar person={player} size="large" />
      <View className="-mt-3.5">
        <Badge label={rank} {...(player.rank === 1 && { tint: 'accent', icon: 'trophy' })} />
      </View>
      <NameText
        name={player.displayName}
        variant="caption"
        weight="semibold"
        className="grow self-stretch text-center"
      />
      <Text variant="caption" weight="bold" color="accent" className="text-center">
        {points}
      </Text>
    </Touchable>
  );
}

/** The group page's section with the three highest-ranked players. */
export function TopThree({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: players } = useRankings(groupId);
  if (!players) return null;

  const leaders = players.filter(({ points }) => points > 0).slice(0, 3);
  if (leaders.length === 0) {
    return (
      <Section title={t('rankings.topThree')}>
        <Card>
          <Text variant="small" color="muted">
            {t('rankings.topThreeEmpty')}
          </Text>
        </Card>
      </Section>
    );
  }

  const seeAllButton = (
    <Button
      compact
      variant="quiet"
      label={t('rankings.seeAll')}
      aria-label={t('rankings.seeAllLabel')}
      onPress={() => navigation.navigate('Group', { groupId, screen: 'Rankings' })}
    />
  );
  return (
    <Section title={t('rankings.topThree')} action={seeAllButton}>
      <Card flush className="flex-row">
        {leaders.map((player) => (
          <LeaderTile
            key={player.membershipId}
            player={player}
            onPress={() =>
              navigation.navigate('Player', { groupId, membershipId: player.membershipId })
            }
          />
        ))}
      </Card>
    </Section>
  );
}
