import { findPlayer, type TimelineEntry } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, NameText, statIcons, Text } from '../../components/ui';

type TimelineRowProps = {
  matchday: Matchday;
  entry: TimelineEntry;
  isWinningGoal: boolean;
  showsScore: boolean;
};

function Marker({ entry: { event, score }, isWinningGoal, showsScore }: TimelineRowProps) {
  if (event.type === 'tackle' || !showsScore) {
    return (
      <View className="h-7 w-7 items-center justify-center rounded-full bg-row">
        <Icon
          name={event.type === 'tackle' ? statIcons.tackles : statIcons.goals}
          size={15}
          color="muted"
        />
      </View>
    );
  }
  return (
    <View className={`rounded-full px-2.5 py-1 ${isWinningGoal ? 'bg-gold' : 'bg-line'}`}>
      <Text
        variant="small"
        weight="bold"
        color={isWinningGoal ? 'coal' : 'ink'}
        maxFontSizeMultiplier={1.2}
      >
        {`${score.home}–${score.away}`}
      </Text>
    </View>
  );
}

/** One event: home on the left of the centre line, away on the right, and the minute opposite. */
export function TimelineRow(props: TimelineRowProps) {
  const { t } = useTranslation();
  const { matchday, entry, isWinningGoal } = props;
  const { event } = entry;
  const isHome = entry.side === 'home';
  const alignment = isHome ? 'text-right' : 'text-left';
  const player = findPlayer(matchday, event.playerId);
  const assistant = findPlayer(matchday, event.assistId);
  const typeLabel = t(`results.highlights.${event.type}`);
  return (
    <View
      accessible
      testID="timeline-entry"
      className={`items-center gap-2 py-2 ${isHome ? 'flex-row' : 'flex-row-reverse'}`}
    >
      <View className="flex-1">
        <NameText
          name={player?.displayName ?? typeLabel}
          variant="small"
          weight={event.type === 'tackle' ? 'regular' : 'bold'}
          className={alignment}
        />
        {player && event.type !== 'goal' && (
          <Text
            variant="caption"
            color={event.type === 'own_goal' ? 'bad' : 'muted'}
            className={alignment}
          >
            {typeLabel}
          </Text>
        )}
        {assistant && (
          <Text variant="caption" color="muted" className={alignment}>
            {t('results.highlights.assist', { name: assistant.displayName })}
          </Text>
        )}
        {isWinningGoal && (
          <Text variant="caption" weight="semibold" color="accent" className={alignment}>
            {t('results.callouts.winningGoal')}
          </Text>
        )}
      </View>
      <View className="min-w-14 items-center">
        <Marker {...props} />
      </View>
      <View className={`flex-1 ${isHome ? 'items-start' : 'items-end'}`}>
        {event.minute !== null && (
          <Text variant="caption" weight="semibold" color="muted">
            {t('results.highlights.minute', { minute: event.minute })}
          </Text>
        )}
      </View>
    </View>
  );
}
