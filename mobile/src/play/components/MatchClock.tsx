import { getElapsedSeconds } from '@fullside/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../api';
import { LiveDot, Text } from '../../components/ui';
import { formatClock } from '../format';
import type { FixtureProps } from './props';

/** The time played against the match length. Vibrates once when time is up. */
export function MatchClock({ matchday: { matchLengthMin }, fixture }: FixtureProps) {
  const { t } = useTranslation();
  const elapsedSeconds = getElapsedSeconds(fixture, useNow(1000));
  const progress = Math.min(1, elapsedSeconds / (matchLengthMin * 60));
  const isTimeUp = progress === 1;

  const wasTimeUp = useRef(isTimeUp);
  useEffect(() => {
    if (isTimeUp && !wasTimeUp.current) void notificationAsync(NotificationFeedbackType.Warning);
    wasTimeUp.current = isTimeUp;
  }, [isTimeUp]);

  return (
    <View role="timer" className="gap-2 px-4 pb-3">
      <View className="flex-row items-center justify-center gap-2">
        <LiveDot />
        <Text variant="small" weight="bold" color={isTimeUp ? 'bad' : 'ink'}>
          {t(isTimeUp ? 'play.live.clockOver' : 'play.live.clock', {
            elapsed: formatClock(elapsedSeconds),
            length: matchLengthMin,
          })}
        </Text>
      </View>
      <View className="h-1 rounded-full bg-row">
        <View
          className={`h-1 rounded-full ${isTimeUp ? 'bg-bad' : 'bg-gold'}`}
          style={{ width: `${progress * 100}%` }}
        />
      </View>
    </View>
  );
}
