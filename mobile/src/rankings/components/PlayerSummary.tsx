import type { RankedPlayer } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Section, statIcons, StatTile, Text } from '../../components/ui';
import { Avatar } from '../../photos';
import { formatRank, formatStats } from '../format';

type PlayerSummaryProps = { player: RankedPlayer; playerCount: number };

export function PlayerSummary({ player, playerCount }: PlayerSummaryProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card className="items-center">
        <Avatar person={player} size="huge" />
        <View className="self-stretch">
          <Text variant="title" className="text-center">
            {player.displayName}
          </Text>
          <Text variant="heading" color="accent" className="text-center">
            {formatStats(player, ['points'])}
          </Text>
          <Text variant="small" color="muted" className="text-center">
            {formatStats(player, ['wins', 'draws', 'losses'])}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-center gap-2">
          {player.points > 0 && (
            <Badge
              tint="accent"
              icon="podium-outline"
              label={t('rankings.rankOf', { rank: formatRank(player.rank), total: playerCount })}
            />
          )}
          {player.active && player.isRegular && <Badge label={t('rankings.regular')} />}
          {!player.active && <Badge label={t('rankings.formerMember')} />}
        </View>
      </Card>
      <Section title={t('rankings.totals')}>
        <View className="flex-row gap-3">
          <StatTile icon="shirt-outline" label={t('rankings.stats.games')} value={player.games} />
          <StatTile icon="trophy-outline" label={t('rankings.stats.wins')} value={player.wins} />
          <StatTile
            icon="ribbon-outline"
            label={t('rankings.stats.awards')}
            value={player.awards}
          />
        </View>
        <View className="flex-row gap-3">
          <StatTile icon={statIcons.goals} label={t('rankings.stats.goals')} value={player.goals} />
          <StatTile
            icon={statIcons.assists}
            label={t('rankings.stats.assists')}
            value={player.assists}
          />
          <StatTile
            icon={statIcons.tackles}
            label={t('rankings.stats.tackles')}
            value={player.tackles}
          />
        </View>
      </Section>
    </>
  );
}
