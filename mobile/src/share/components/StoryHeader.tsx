import type { Matchday } from '@fullside/core/wire';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { formatMatchdayDate, Scrim } from '../../results';
import { colors, tones } from '../../theme';
import { truncateText } from '../truncate';
import { PosterText, usePosterUnit } from './PosterText';

const glowHeight = 220;
const stripesPath = Array.from(
  { length: 32 },
  (_, index) => `M${index * 18 - glowHeight} 0l${glowHeight} ${glowHeight}`,
).join('');

/** Violet light and gold stripes that fade out downwards, filling the space above a wide photo. */
function HeaderGlow() {
  const id = useId();
  const unit = usePosterUnit();
  const downwards = {
    gradientUnits: 'userSpaceOnUse',
    x1: 0,
    y1: 0,
    x2: 0,
    y2: glowHeight,
  } as const;
  return (
    <View className="absolute left-0 top-0">
      <Svg width={360 * unit} height={glowHeight * unit} viewBox={`0 0 360 ${glowHeight}`}>
        <Defs>
          <LinearGradient id={`${id}-glow`} {...downwards}>
            <Stop offset={0} stopColor={tones.light.action} stopOpacity={0.8} />
            <Stop offset={0.6} stopColor={tones.light.action} stopOpacity={0.25} />
            <Stop offset={1} stopColor={tones.light.action} stopOpacity={0} />
          </LinearGradient>
          <LinearGradient id={`${id}-stripes`} {...downwards}>
            <Stop offset={0} stopColor={colors.gold} stopOpacity={0.22} />
            <Stop offset={0.85} stopColor={colors.gold} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={glowHeight} fill={`url(#${id}-glow)`} />
        <Path d={stripesPath} fill="none" stroke={`url(#${id}-stripes)`} strokeWidth={1.2} />
      </Svg>
    </View>
  );
}

export function StoryHeader({ matchday }: { matchday: Matchday }) {
  const unit = usePosterUnit();
  const isNameLong = matchday.groupName.length > 30;
  return (
    <View style={{ paddingTop: 56 * unit, paddingHorizontal: 24 * unit }}>
      <Scrim opacities={[0.9, 0.88, 0.82, 0.72, 0.5, 0.15, 0]} style={{ bottom: -70 * unit }} />
      <HeaderGlow />
      <PosterText variant="label" color="gold" centered>
        {formatMatchdayDate(matchday)}
      </PosterText>
      <PosterText variant={isNameLong ? 'title' : 'headline'} centered>
        {matchday.groupName}
      </PosterText>
      <PosterText variant="caption" centered numberOfLines={1}>
        {truncateText(matchday.venue, 50)}
      </PosterText>
    </View>
  );
}
