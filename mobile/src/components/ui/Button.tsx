import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  /** The one main call to action on a screen. */
  gold: ['bg-gold', 'coal'],
  action: ['bg-action', 'white'],
  secondary: ['bg-row', 'ink'],
  good: ['bg-good-soft', 'good'],
  danger: ['bg-bad-soft', 'bad'],
  quiet: ['bg-transparent', 'accent'],
} as const;

type SharedProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof variants;
};
export type ButtonProps = SharedProps & { icon?: IconName; compact?: boolean; loading?: boolean };

export function Button(props: ButtonProps) {
  const { label, variant = 'action', icon, compact, loading, className = '', ...touchable } = props;
  const [fill, color] = variants[variant];
  const palette = usePalette();
  return (
    <Touchable
      {...touchable}
      disabled={touchable.disabled || loading}
      aria-busy={loading}
      className={`flex-row items-center justify-center gap-2 rounded-button px-4 ${compact ? 'py-2' : 'py-[17px]'} ${fill} ${className}`}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />
      )}
      <Text
        variant={compact ? 'small' : 'body'}
        weight="bold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = SharedProps & { icon: IconName; count?: number };

/** A round button whose label is only read out. */
export function IconButton(props: IconButtonProps) {
  const { label, variant = 'secondary', icon, count = 0, className = '', ...touchable } = props;
  const [fill, color] = variants[variant];
  return (
    <Touchable
      {...touchable}
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${fill} ${className}`}
    >
      <Icon name={icon} size={22} color={color} />
      {count > 0 && (
        <View className="absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-gold px-1">
          <Text variant="tiny" weight="bold" color="coal">
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
