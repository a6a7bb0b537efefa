import { formatInZone, standingOf } from '@fullside/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text, Touchable } from '../../components/ui';
import { joinParts } from '../../lib';
import { useIsOnline } from '../../sync';
import { formatPlayerCount, formatZoneNote } from '../format';
import { useAnswer } from '../useAnswer';
import { getViewerStatus } from '../viewer-status';
import type { MatchdayProps } from './matchday-props';
import { StateBadge } from './StateBadge';

function SummaryLine({ matchday, now }: MatchdayProps) {
  const { state, viewer } = matchday;
  if (state === 'cancelled') return null;

  const status = getViewerStatus(matchday, now);
  return (
    <View className="flex-row flex-wrap gap-x-2" aria-live="polite">
      {standingOf(matchday, viewer.membershipId) && (
        <Text variant="caption" weight="bold" color={status.tint}>
          {status.title}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {state === 'draft' ? status.title : formatPlayerCount(matchday)}
      </Text>
    </View>
  );
}

export function CompactCard({ matchday, now }: MatchdayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isIn, isOut, answerIn } = useAnswer(matchday);
  const { id, startsAt, timeZone, venue, state } = matchday;
  // Offline, `now` is only the device's clock, so the server is left to decide.
  const hasKickedOff = isOnline && now >= new Date(startsAt);
  const canAnswerIn = state === 'open' && !isIn && !hasKickedOff;
  return (
    <View testID="matchday-row" className="flex-row items-center gap-3 px-4 py-3">
      <Touchable
        className="flex-1 flex-row items-center gap-3"
        onPress={() => navigation.navigate('Matchday', { matchdayId: id })}
      >
        <View className="min-w-12 items-center rounded-button bg-row px-1.5 py-1.5">
          <Text variant="heading" color="accent">
            {formatInZone(startsAt, timeZone, 'd')}
          </Text>
          <Text variant="caption" weight="semibold" color="muted">
            {formatInZone(startsAt, timeZone, 'MMM')}
          </Text>
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text weight="bold">{formatInZone(startsAt, timeZone, 'EEE HH:mm')}</Text>
            {state !== 'open' && <StateBadge matchday={matchday} now={now} />}
          </View>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {joinParts([formatZoneNote(matchday), venue])}
          </Text>
          <SummaryLine matchday={matchday} now={now} />
        </View>
        {!canAnswerIn && <Icon name="chevron-forward" size={18} color="muted" />}
      </Touchable>
      {canAnswerIn && (
        <Button
          compact
          className="w-16"
          variant={isOut ? 'secondary' : 'gold'}
          label={t('rsvps.in')}
          onPress={answerIn}
        />
      )}
    </View>
  );
}
