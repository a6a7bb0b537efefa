import { ScrollView, View } from 'react-native';
import { useRecorder } from '../useRecorder';
import { EventFeed } from './EventFeed';
import { Lineups } from './Lineups';
import { LiveFrame } from './LiveFrame';
import { MatchClock } from './MatchClock';
import { PlayedGames } from './PlayedGames';
import type { FixtureProps } from './props';
import { RecorderBar } from './RecorderBar';
import { Scoreboard } from './Scoreboard';

/** The board of the game that is on. Members see it without the recorder. */
export function LiveGame(props: FixtureProps) {
  const { matchday, fixture } = props;
  const adminRecorder = useRecorder(matchday.id, fixture);
  const recorder = matchday.viewer.role === 'admin' ? adminRecorder : undefined;

  return (
    <LiveFrame
      matchday={matchday}
      layout="fixed"
      footer={recorder && <RecorderBar {...props} recorder={recorder} />}
    >
      <View className="px-4 pb-2 pt-1">
        <Scoreboard {...props}>
          <MatchClock {...props} />
        </Scoreboard>
      </View>
      <ScrollView tabIndex={0} contentContainerClassName="gap-6 px-4 pb-5">
        <Lineups {...props} recorder={recorder} />
        <EventFeed {...props} recorder={recorder} />
        <PlayedGames matchday={matchday} />
      </ScrollView>
    </LiveFrame>
  );
}
