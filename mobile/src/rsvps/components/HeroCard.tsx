import { formatInZone } from '@fullside/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Callout, Card, Icon, Text, Touchable } from '../../components/ui';
import { joinParts } from '../../lib';
import { formatRelativeDay, formatZoneNote } from '../format';
import { getViewerStatus } from '../viewer-status';
import { AnswerButtons } from './AnswerButtons';
import { AvatarStack } from './AvatarStack';
import { CheckInButton } from './CheckInButton';
import { DestinationButton } from './DestinationButton';
import type { MatchdayProps } from './matchday-props';
import { SpotsMeter } from './SpotsMeter';
import { StateBadge } from './StateBadge';

export function HeroCard({ matchday, now }: MatchdayProps) {
  const navigation = useNavigation();
  const { id, startsAt, timeZone, venue, state } = matchday;
  const { body, ...status } = getViewerStatus(matchday, now);
  return (
    <Card testID="matchday-card">
      <Touchable
        className="gap-3"
        onPress={() => navigation.navigate('Matchday', { matchdayId: id })}
      >
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="label" className="grow">
            {formatRelativeDay(matchday, now)}
          </Text>
          <StateBadge matchday={matchday} now={now} />
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
        <View className="gap-1">
          <View className="flex-row flex-wrap gap-x-2.5">
            <Text variant="title">{formatInZone(startsAt, timeZone, 'EEE d MMM')}</Text>
            <Text variant="title" color="accent">
              {formatInZone(startsAt, timeZone, 'HH:mm')}
            </Text>
          </View>
          <View className="flex-row items-center gap-1.5">
            <Icon name="location-outline" size={16} color="muted" />
            <Text variant="small" color="muted" numberOfLines={2} className="flex-1">
              {joinParts([venue, formatZoneNote(matchday)])}
            </Text>
          </View>
        </View>
        <SpotsMeter matchday={matchday} />
        <AvatarStack matchday={matchday} />
      </Touchable>
      <View aria-live="polite">
        <Callout {...status} text={body} />
      </View>
      <CheckInButton matchday={matchday} now={now} />
      {state === 'open' ? (
        <AnswerButtons matchday={matchday} />
      ) : (
        <DestinationButton matchday={matchday} />
      )}
    </Card>
  );
}
