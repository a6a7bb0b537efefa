import type { GameSummary } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../components/ui';
import { TimelineRow } from './TimelineRow';

const maxEntriesShownInFull = 12;
const previewEntryCount = 8;

type TimelineProps = { matchday: Matchday; game: GameSummary; winningGoalIds: string[] };

export function Timeline({ matchday, game: { timeline }, winningGoalIds }: TimelineProps) {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  if (timeline.length === 0) {
    return (
      <Text variant="small" color="muted" className="px-4 pb-4 text-center">
        {t('results.highlights.empty')}
      </Text>
    );
  }

  const isTruncated = !isExpanded && timeline.length > maxEntriesShownInFull;
  // A score that was entered afterwards has no minutes, so the order of its goals is unknown.
  const showsScore = timeline.some(({ event }) => event.minute !== null);
  return (
    <View className="gap-2 px-3 pb-3">
      <View>
        <View className="absolute inset-y-0 left-1/2 w-px bg-line" />
        {(isTruncated ? timeline.slice(0, previewEntryCount) : timeline).map((entry) => (
          <TimelineRow
            key={entry.event.id}
            matchday={matchday}
            entry={entry}
            isWinningGoal={winningGoalIds.includes(entry.event.id)}
            showsScore={showsScore}
          />
        ))}
      </View>
      {isTruncated && (
        <Button
          compact
          variant="secondary"
          label={t('results.highlights.showAll', { count: timeline.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </View>
  );
}
