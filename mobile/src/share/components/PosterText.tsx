import { createContext, useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, fonts, tones } from '../../theme';

/** A poster is designed 360 units wide. This holds the layout size of one unit. */
export const PosterUnitContext = createContext(1);
export const usePosterUnit = () => useContext(PosterUnitContext);

const variants = {
  score: { size: 84, lineHeight: 96, tracking: -2, fontFamily: fonts.bold },
  compactScore: { size: 58, lineHeight: 68, tracking: -1, fontFamily: fonts.bold },
  headline: { size: 29, lineHeight: 37, tracking: 0, fontFamily: fonts.bold },
  title: { size: 21, lineHeight: 27, tracking: 0, fontFamily: fonts.bold },
  name: { size: 15, lineHeight: 21, tracking: 0, fontFamily: fonts.bold },
  body: { size: 12.5, lineHeight: 18, tracking: 0, fontFamily: fonts.semibold },
  caption: { size: 10.5, lineHeight: 15, tracking: 0, fontFamily: fonts.semibold },
  label: { size: 9.5, lineHeight: 14, tracking: 1.6, fontFamily: fonts.bold },
};

const textColors = { white: colors.white, gold: colors.gold, muted: tones.dark.muted };

type PosterTextProps = TextProps & {
  variant: keyof typeof variants;
  color?: keyof typeof textColors;
  centered?: boolean;
};

/** Text that scales with the poster and ignores the system's font size. */
export function PosterText({
  variant,
  color = 'white',
  centered,
  style,
  ...text
}: PosterTextProps) {
  const unit = usePosterUnit();
  const { size, lineHeight, tracking, fontFamily } = variants[variant];
  return (
    <Text
      {...text}
      allowFontScaling={false}
      style={[
        {
          fontFamily,
          fontSize: size * unit,
          lineHeight: lineHeight * unit,
          letterSpacing: tracking * unit,
          color: textColors[color],
          textAlign: centered ? 'center' : 'left',
          textTransform: variant === 'label' ? 'uppercase' : 'none',
        },
        style,
      ]}
    />
  );
}
