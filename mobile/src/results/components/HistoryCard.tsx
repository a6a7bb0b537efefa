import { formatInZone } from '@fullside/core';
import type { HistoryEntry } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib, Card, Icon, IconTile, Row, statIcons, Text, Touchable } from '../../components/ui';
import { joinParts } from '../../lib';
import { Photo } from '../../photos';
import { formatNames } from '../format';
import { PitchArt } from './PitchArt';

function TeamScores({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  if (entry.gameCount === 0) return <Text weight="semibold">{t('results.noGames.title')}</Text>;
  const isTable = entry.gameCount > 1;
  return entry.teams.map(({ name, color, score, isWinner }) => (
    <View key={color} className="flex-row items-center gap-1.5">
      <Bib color={color} size={18} />
      <Text weight={isWinner ? 'bold' : 'regular'} numberOfLines={1} className="flex-1">
        {name}
      </Text>
      <Text
        variant={isTable ? 'small' : 'heading'}
        weight="bold"
        color={isWinner ? 'accent' : 'ink'}
      >
        {isTable ? t('count.shortPoints', { count: score }) : score}
      </Text>
    </View>
  ));
}

export function HistoryCard({ entry, timeZone }: { entry: HistoryEntry; timeZone: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: matchdayId, gameCount, topScorers, coverPhotoUrl } = entry;
  const details = joinParts([
    formatInZone(entry.startsAt, timeZone, 'HH:mm'),
    gameCount > 1 && t('count.games', { count: gameCount }),
    entry.venue,
  ]);

  if (entry.state === 'cancelled') {
    return (
      <Card flush testID="history-entry">
        <Row
          leading={<IconTile name="close-circle-outline" tint="bad" />}
          title={t('results.history.cancelled')}
          subtitle={[entry.cancelReason, details].filter(Boolean).join('\n')}
          onPress={() => navigation.navigate('Matchday', { matchdayId })}
        />
      </Card>
    );
  }
  return (
    <Touchable
      testID="history-entry"
      onPress={() => navigation.navigate('Result', { matchdayId })}
      className="min-h-28 flex-row overflow-hidden rounded-card bg-card"
    >
      <View className="w-[36%]">
        <PitchArt />
        {coverPhotoUrl ? <Photo url={coverPhotoUrl} size="thumbnail" /> : null}
      </View>
      <View className="flex-1 justify-center gap-0.5 py-3 pl-3 pr-4">
        <Text variant="caption" color="muted" numberOfLines={1}>
          {details}
        </Text>
        <TeamScores entry={entry} />
        {topScorers[0] && (
          <View className="flex-row items-center gap-2 pl-0.5">
            <Icon name={statIcons.goals} size={14} color="muted" />
            <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
              {formatNames(topScorers, 1)}
            </Text>
            <Text variant="caption" color="muted">
              {t('count.goals', { count: topScorers[0].goals })}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}
