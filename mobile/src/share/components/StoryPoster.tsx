import { View } from 'react-native';
import { Wordmark } from '../../components/ui';
import type { MeasuredPhoto } from '../../photos';
import { CoverBackdrop, Scrim } from '../../results';
import type { PosterProps } from './poster-props';
import { PosterOutcome } from './PosterOutcome';
import { PosterScorers } from './PosterScorers';
import { usePosterUnit } from './PosterText';
import { StoryHeader } from './StoryHeader';

/** Returns how far the cover extends behind the outcome, in poster units. */
function getCoverOverlap(photo: MeasuredPhoto | undefined, gameCount: number) {
  // In a landscape photo the players stand close to the bottom edge.
  const isLandscape = !photo || photo.aspectRatio > 1;
  if (gameCount > 1) return isLandscape ? 56 : 90;
  return isLandscape ? 84 : 120;
}

/** The 9:16 layout. Its top and bottom padding keep the text clear of a story viewer's controls. */
export function StoryPoster({ matchday, summary, cover }: PosterProps) {
  const unit = usePosterUnit();
  const overlap = getCoverOverlap(cover.photo, summary.games.length);
  return (
    <>
      <View className="flex-1">
        <View className="absolute inset-x-0 top-0" style={{ bottom: -overlap * unit }}>
          {/* Pushes a short cover down, and collapses so that a tall one starts at the top. */}
          <View className="flex-1" />
          <CoverBackdrop {...cover} minAspectRatio={0.7} fadesAtTop />
        </View>
        <StoryHeader matchday={matchday} />
      </View>
      <View
        className="justify-between"
        style={{
          minHeight: 240 * unit,
          paddingBottom: 40 * unit,
          paddingHorizontal: 24 * unit,
          gap: 16 * unit,
        }}
      >
        <Scrim opacities={[0, 0.66, 0.72, 0.8, 0.95, 1, 1]} style={{ top: -40 * unit }} />
        <PosterOutcome summary={summary} />
        <PosterScorers summary={summary} />
        <View className="items-center">
          <Wordmark height={15 * unit} />
        </View>
      </View>
    </>
  );
}
