import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewStyle } from 'react-native';
import { colors } from '../../theme';

const getNightColor = (opacity: number) =>
  colors.night +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

type ScrimProps = {
  /** Evenly spaced from top to bottom. */
  opacities: [number, number, ...number[]];
  /** Overrides the edges. By default the scrim fills its parent. */
  style?: ViewStyle;
};

/** A dark gradient that keeps text readable over a photo. */
export function Scrim({ opacities: [first, second, ...rest], style }: ScrimProps) {
  return (
    <LinearGradient
      colors={[getNightColor(first), getNightColor(second), ...rest.map(getNightColor)]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, style]}
    />
  );
}
