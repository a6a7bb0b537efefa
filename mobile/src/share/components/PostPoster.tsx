import { View } from 'react-native';
import { Wordmark } from '../../components/ui';
import { CoverBackdrop, formatMatchdayDate, Scrim } from '../../results';
import { truncateText } from '../truncate';
import type { PosterProps } from './poster-props';
import { PosterOutcome } from './PosterOutcome';
import { PosterScorers } from './PosterScorers';
import { PosterText, usePosterUnit } from './PosterText';

/** The 1:1 layout. */
export function PostPoster({ matchday, summary, cover }: PosterProps) {
  const unit = usePosterUnit();
  const padding = { paddingHorizontal: 18 * unit, paddingVertical: 13 * unit };
  return (
    <View className="flex-1 justify-between">
      <View className="absolute inset-x-0 top-0">
        <CoverBackdrop {...cover} minAspectRatio={1.15} />
      </View>
      <View className="flex-row items-center" style={[padding, { gap: 12 * unit }]}>
        <Scrim opacities={[0.9, 0.82, 0.68, 0.25, 0]} style={{ bottom: -28 * unit }} />
        <View className="flex-1">
          <PosterText variant={matchday.groupName.length > 24 ? 'body' : 'name'} numberOfLines={2}>
            {truncateText(matchday.groupName, 50)}
          </PosterText>
          <PosterText variant="caption">{formatMatchdayDate(matchday)}</PosterText>
        </View>
        <Wordmark height={14 * unit} />
      </View>
      <View style={[padding, { gap: 5 * unit }]}>
        <Scrim opacities={[0, 0.72, 0.82, 0.9, 1]} style={{ top: -30 * unit }} />
        <PosterOutcome summary={summary} compact />
        <PosterScorers summary={summary} compact />
      </View>
    </View>
  );
}
