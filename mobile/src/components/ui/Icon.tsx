import { View } from 'react-native';
import { IconSet, usePalette } from '../../theme';
import type { TextColor } from './Text';

export type IconName = keyof typeof IconSet.glyphMap;

type IconProps = { name: IconName; size?: number; color?: TextColor };

/** Always decoration: the text or the label beside it says the same. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps) {
  return <IconSet aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

/** The tinted background that goes with each meaning's colour. */
export const tints = {
  muted: 'bg-row',
  accent: 'bg-accent-soft',
  good: 'bg-good-soft',
  bad: 'bg-bad-soft',
};
export type Tint = keyof typeof tints;

type IconTileProps = { name: IconName; tint?: Tint; large?: boolean };

export function IconTile({ name, tint = 'accent', large }: IconTileProps) {
  return (
    <View
      className={`items-center justify-center ${tints[tint]} ${large ? 'h-16 w-16 rounded-card' : 'h-10 w-10 rounded-button'}`}
    >
      <Icon name={name} size={large ? 30 : 20} color={tint} />
    </View>
  );
}
