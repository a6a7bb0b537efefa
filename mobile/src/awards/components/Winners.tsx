import { findPlayer } from '@fullside/core';
import type { Award, Matchday } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout, Icon, Row, Rows, Text, Touchable } from '../../components/ui';
import { Avatar } from '../../photos';
import { awardIcons } from '../icons';

type WinnerRowProps = { matchday: Matchday; award: Award; winner: Award['winners'][number] };

function WinnerRow({ matchday, award, winner }: WinnerRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membershipId } = winner;
  const category = t(`awards.category.${award.category}`);
  const hasProfile = !findPlayer(matchday, membershipId)?.isGuest;
  const Frame = hasProfile ? Touchable : View;
  const openProfile = () =>
    navigation.navigate('Player', { groupId: matchday.groupId, membershipId });
  return (
    <Frame
      {...(hasProfile && { onPress: openProfile })}
      className={`flex-row items-center gap-4 p-4 ${award.category === 'mvp' ? 'bg-accent-soft' : 'bg-card'}`}
    >
      <View>
        <Avatar person={winner} size="large" />
        <View className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full bg-gold">
          <Icon name={awardIcons[award.category]} size={14} color="coal" />
        </View>
      </View>
      <View className="flex-1">
        <Text variant="label" color="accent">
          {award.winners.length > 1 ? t('awards.shared', { category }) : category}
        </Text>
        <Text variant="bar" numberOfLines={2}>
          {winner.displayName}
        </Text>
        <Text variant="caption" color="muted">
          {t('awards.voteCount', { count: winner.voteCount })}
        </Text>
      </View>
    </Frame>
  );
}

/** The awards after voting has closed. */
export function Winners({ matchday, awards }: { matchday: Matchday; awards: Award[] }) {
  const { t } = useTranslation();
  const awardsWithoutWinner = awards.filter((award) => award.winners.length === 0);
  if (awardsWithoutWinner.length === awards.length)
    return <Callout tint="muted" icon="ribbon-outline" text={t('awards.nobodyVoted')} />;
  return (
    <Rows testID="awards">
      {awards.flatMap((award) =>
        award.winners.map((winner) => (
          <WinnerRow
            key={award.category + winner.membershipId}
            matchday={matchday}
            award={award}
            winner={winner}
          />
        )),
      )}
      {awardsWithoutWinner.map(({ category }) => (
        <Row
          key={category}
          title={t(`awards.category.${category}`)}
          subtitle={t('awards.noWinner')}
        />
      ))}
    </Rows>
  );
}
