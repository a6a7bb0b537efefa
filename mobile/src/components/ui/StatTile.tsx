import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type StatTileProps = { label: string; value: string | number; icon?: IconName };

/** One number and its name. Put two or three in a `flex-row gap-3`. */
export function StatTile({ label, value, icon }: StatTileProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="flex-1 items-center rounded-card border border-edge bg-card px-2 py-4"
    >
      {icon && <Icon name={icon} color="muted" />}
      <Text
        variant={String(value).length > 5 ? 'heading' : 'stat'}
        color="accent"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
