import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Segmented, Text, Touchable } from '../../components/ui';
import { formatEvent, getEventTypeOptions } from '../format';
import type { Recorder } from '../useRecorder';
import { EndGameButton } from './EndGameButton';
import type { FixtureProps } from './props';

/** The controls under the thumb: what a tap records, Undo and End game. */
export function RecorderBar({
  matchday,
  fixture,
  recorder,
}: FixtureProps & { recorder: Recorder }) {
  const { t } = useTranslation();
  const { undoableEvent } = recorder;
  return (
    <>
      <View className="min-h-14 justify-center">
        {recorder.promptedGoal ? (
          <Button
            variant="gold"
            label={t('play.live.noAssist')}
            onPress={() => recorder.answerAssistPrompt(null)}
          />
        ) : (
          <Segmented
            label={t('play.live.eventType')}
            options={getEventTypeOptions()}
            value={recorder.eventType}
            onChange={recorder.setEventType}
          />
        )}
      </View>
      <View className="flex-row gap-2">
        <Touchable
          disabled={!undoableEvent}
          onPress={undoableEvent && (() => recorder.deleteEvent(undoableEvent.id))}
          className="flex-1 flex-row items-center gap-2.5 rounded-button bg-row px-3 py-1"
        >
          <Icon name="arrow-undo-outline" />
          <View className="flex-1">
            <Text variant="small" weight="bold">
              {t('play.live.undo')}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {undoableEvent ? formatEvent(matchday, undoableEvent) : t('play.live.nothingToUndo')}
            </Text>
          </View>
        </Touchable>
        <EndGameButton matchday={matchday} fixture={fixture} />
      </View>
    </>
  );
}
