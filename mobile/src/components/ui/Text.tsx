import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const variants = {
  title: ['text-[26px] leading-[34px]', 'bold'],
  heading: ['text-[20px] leading-[28px]', 'bold'],
  bar: ['text-[18px] leading-[24px]', 'bold'],
  body: ['text-[16px] leading-[22px]', 'regular'],
  small: ['text-[14px] leading-[20px]', 'regular'],
  caption: ['text-[12px] leading-[17px]', 'regular'],
  tiny: ['text-[10px] leading-[14px]', 'semibold'],
  label: ['text-[12px] leading-[17px] uppercase tracking-[2px]', 'bold'],
  stat: ['text-[28px] leading-[36px]', 'bold'],
  score: ['text-[52px] leading-[64px]', 'bold'],
} as const;

const weights = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };

const textColors = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  good: 'text-good',
  bad: 'text-bad',
  white: 'text-white',
  coal: 'text-coal',
};
export type TextColor = keyof typeof textColors;

export type TextProps = NativeTextProps & {
  variant?: keyof typeof variants;
  weight?: keyof typeof weights;
  color?: TextColor;
};

/** All text. Size, weight and colour are props; `className` is for layout only. */
export function Text({ variant = 'body', weight, color, className = '', ...text }: TextProps) {
  const [size, defaultWeight] = variants[variant];
  const colorClass = textColors[color ?? (variant === 'label' ? 'muted' : 'ink')];
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...text}
      className={`${size} ${weights[weight ?? defaultWeight]} ${colorClass} ${className}`}
    />
  );
}
