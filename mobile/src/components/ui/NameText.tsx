import { Text, type TextProps } from './Text';

/** The longest word that fits the narrowest name column, on a screen 320 px wide. */
const maxWordLength = 9;
const smallerVariants = { body: 'small', small: 'caption', caption: 'caption' } as const;

type NameTextProps = Omit<TextProps, 'variant' | 'numberOfLines' | 'children'> & {
  variant: keyof typeof smallerVariants;
  name: string;
};

/** A name in a narrow column. A long first word is shrunk and ellipsized instead of being split. */
export function NameText({ name, variant, className = '', ...text }: NameTextProps) {
  const [firstWord = ''] = name.split(' ');
  const isLong = firstWord.length > maxWordLength;
  return (
    <Text
      {...text}
      variant={isLong ? smallerVariants[variant] : variant}
      numberOfLines={isLong ? 1 : 2}
      className={`min-w-0 ${className}`}
    >
      {name}
    </Text>
  );
}
