import { View } from 'react-native';
import { Wordmark } from '../../components/ui';
import { CoverBackdrop, formatMatchdayDate, Scrim } from '../../results';
import type { PosterProps } from './poster-props';
import { PosterOutcome } from './PosterOutcome';
import { PosterScorers } from './PosterScorers';
import { PosterText, usePosterUnit } from './PosterText';

/** The 9:16 layout. Its top and bottom padding keep the text clear of a story viewer's controls. */
export function StoryPoster({ matchday, summary, cover }: PosterProps) {
  const unit = usePosterUnit();
  return (
    <>
      <View className="flex-1">
        <View className="absolute inset-x-0 top-0 justify-end" style={{ bottom: -90 * unit }}>
          <CoverBackdrop {...cover} minAspectRatio={0.72} fadesAtTop />
        </View>
        <View style={{ paddingTop: 54 * unit, paddingHorizontal: 28 * unit }}>
          <Scrim opacities={[0.85, 0.8, 0.72, 0.55, 0]} style={{ bottom: -36 * unit }} />
          <PosterText variant="title" centered numberOfLines={2}>
            {matchday.groupName}
          </PosterText>
          <PosterText variant="caption" centered numberOfLines={1}>
            {`${formatMatchdayDate(matchday)} · ${matchday.venue}`}
          </PosterText>
        </View>
      </View>
      <View style={{ paddingBottom: 40 * unit, paddingHorizontal: 28 * unit, gap: 14 * unit }}>
        <Scrim opacities={[0, 0.66, 0.8, 0.9, 1, 1, 1]} style={{ top: -48 * unit }} />
        <PosterOutcome summary={summary} />
        <PosterScorers summary={summary} />
        <View className="items-center">
          <Wordmark height={15 * unit} />
        </View>
      </View>
    </>
  );
}
