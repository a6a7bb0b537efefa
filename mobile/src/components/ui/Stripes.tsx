import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors } from '../../theme';

/** The faint diagonal gold lines behind dark chrome. Fills its parent. */
export function Stripes() {
  // A browser takes the first pattern of an id, and draws nothing if that one's screen is hidden.
  const id = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={22} height={22} patternUnits="userSpaceOnUse">
            <Path d="M0 0l22 22" stroke={colors.gold} strokeOpacity={0.08} strokeWidth={1.5} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
