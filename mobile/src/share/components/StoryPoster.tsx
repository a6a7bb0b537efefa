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
  const isLandscape = photo !== undefined && photo.aspectRatio > 1;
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
        <View className="absolute inset-x-0" style={{ bottom: -overlap * unit }}>
          <CoverBackdrop {...cover} minAspectRatio={0.72} fadesAtTop />
        </View>
        <StoryHeader matchday={matchday} />
      </View>
      <View style={{ paddingBottom: 40 * unit, paddingHorizontal: 24 * unit, gap: 16 * unit }}>
        <Scrim opacities={[0, 0.62, 0.7, 0.8, 0.95, 1, 1]} style={{ top: -40 * unit }} />
        <PosterOutcome summary={summary} />
        <PosterScorers summary={summary} />
        <View className="items-center">
          <Wordmark height={15 * unit} />
        </View>
      </View>
    </>
  );
}
