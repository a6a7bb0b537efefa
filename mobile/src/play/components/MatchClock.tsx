import { getElapsedSeconds } from '@fullside/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../api';
import { LiveDot, Meter, Text } from '../../components/ui';
import { formatClock } from '../format';
import type { FixtureProps } from './props';

type MatchClockProps = FixtureProps & { hint?: string };

/** The time played against the match length. Vibrates once when time is up. */
export function MatchClock({ matchday: { matchLengthMin }, fixture, hint }: MatchClockProps) {
  const { t } = useTranslation();
  const elapsedSeconds = getElapsedSeconds(fixture, useNow(1000));
  const progress = elapsedSeconds / (matchLengthMin * 60);
  const isTimeUp = progress >= 1;

  const wasTimeUp = useRef(isTimeUp);
  useEffect(() => {
    if (isTimeUp && !wasTimeUp.current) void notificationAsync(NotificationFeedbackType.Warning);
    wasTimeUp.current = isTimeUp;
  }, [isTimeUp]);

  return (
    <View className="gap-1.5 px-4 pb-3">
      <View className="flex-row items-center justify-center gap-2">
        <LiveDot />
        <Text role="timer" variant="small" weight="bold" color={isTimeUp ? 'bad' : 'ink'}>
          {t(isTimeUp ? 'play.live.clockOver' : 'play.live.clock', {
            elapsed: formatClock(elapsedSeconds),
            length: matchLengthMin,
          })}
        </Text>
        {hint ? (
          <Text variant="caption" color="muted" numberOfLines={1} className="flex-1 text-right">
            {hint}
          </Text>
        ) : null}
      </View>
      <Meter fraction={progress} color={isTimeUp ? 'bad' : 'accent'} />
    </View>
  );
}
