import type { TeamColor } from '@fullside/core';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme';
import { Icon, tints, type IconName, type Tint } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; tint?: Tint; icon?: IconName };

/** A short state in a pill: Open, Regular, Pending. */
export function Badge({ label, tint = 'muted', icon }: BadgeProps) {
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${tints[tint]}`}>
      {icon && <Icon name={icon} size={13} color={tint} />}
      <Text variant="caption" weight="semibold" color={tint} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A team's training bib. It always stands beside the team's name. */
export function Bib({ color, size = 20 }: { color: TeamColor; size?: number }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <Path
        d="M6 2h3c0 2.5 1.2 4 3 4s3-1.5 3-4h3c0 4 .8 6.5 2.5 8v10.5a1.5 1.5 0 0 1-1.5 1.5H5a1.5 1.5 0 0 1-1.5-1.5V10C5.2 8.5 6 6 6 2Z"
        fill={palette.bib[color]}
        stroke={palette.muted}
        strokeWidth={color === 'white' ? 0.75 : 0}
      />
    </Svg>
  );
}
