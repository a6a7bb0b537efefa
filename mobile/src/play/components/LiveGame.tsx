import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Stripes } from '../../components/ui';
import { useRecorder } from '../useRecorder';
import { EventFeed } from './EventFeed';
import { Lineups } from './Lineups';
import { LiveFrame } from './LiveFrame';
import { MatchClock } from './MatchClock';
import { PlayedGames } from './PlayedGames';
import type { FixtureProps } from './props';
import { RecorderBar } from './RecorderBar';
import { Scoreboard } from './Scoreboard';

// On a shorter window the scoreboard scrolls away, to leave room for the lineups.
const minHeightForStickyScore = 640;

/** The board of the game that is on. Members see it without the recorder. */
export function LiveGame(props: FixtureProps) {
  const { matchday, fixture } = props;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const adminRecorder = useRecorder(matchday.id, fixture);
  const recorder = matchday.viewer.role === 'admin' ? adminRecorder : undefined;
  const hint =
    recorder && t(`play.live.hints.${recorder.promptedGoal ? 'assist' : recorder.eventType}`);
  // Rendered after the scoreboard and the lineups, so that a long feed doesn't delay a tap.
  const deferredMatchday = useDeferredValue(matchday);
  const deferredFixture = useDeferredValue(fixture);
  const deferredRecorder = useDeferredValue(recorder);

  return (
    <LiveFrame
      matchday={matchday}
      layout="fixed"
      footer={recorder && <RecorderBar {...props} recorder={recorder} />}
    >
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={height >= minHeightForStickyScore ? [0] : []}
      >
        <View className="bg-page px-5 pb-2 pt-1">
          <Stripes />
          <Scoreboard {...props}>
            <MatchClock {...props} hint={hint} />
          </Scoreboard>
        </View>
        <View className="gap-6 px-5 pb-5">
          <Lineups {...props} recorder={recorder} />
          <EventFeed
            matchday={deferredMatchday}
            fixture={deferredFixture}
            recorder={deferredRecorder}
          />
          <PlayedGames matchday={deferredMatchday} />
        </View>
      </ScrollView>
    </LiveFrame>
  );
}
