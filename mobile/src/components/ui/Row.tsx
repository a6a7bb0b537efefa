import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** One card with a hairline between its children. */
export function Rows({ children, testID }: { children: ReactNode; testID?: string }) {
  return (
    <Card flush testID={testID}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-line' : 'border-line'}>
            {row}
          </View>
        ))}
    </Card>
  );
}

export type RowProps = Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'role' | 'aria-checked' | 'aria-label' | 'testID'
> & {
  title: string;
  subtitle?: string;
  /** Shown in a tile. For anything else, such as an avatar, use `leading`. */
  icon?: IconName;
  leading?: ReactNode;
  /** A row that can be pressed shows a chevron, unless this is given. */
  trailing?: ReactNode;
  danger?: boolean;
  /** Tints the viewer's own row. */
  highlighted?: boolean;
};

export function Row(props: RowProps) {
  const { title, subtitle, icon, leading, trailing, danger, highlighted, ...touchable } = props;
  const Frame = touchable.onPress ? Touchable : View;
  return (
    <Frame
      {...touchable}
      className={`flex-row items-center gap-3 px-4 py-2 ${highlighted ? 'bg-accent-soft' : 'bg-card'}`}
    >
      {icon ? <IconTile name={icon} tint={danger ? 'bad' : 'accent'} /> : leading}
      <View className="min-h-10 flex-1 justify-center">
        <Text weight="semibold" color={danger ? 'bad' : 'ink'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && touchable.onPress ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : (
        trailing
      )}
    </Frame>
  );
}

type CheckRowProps = Omit<RowProps, 'trailing'> & { checked: boolean };

/** A row that is ticked or not. Give it `role="radio"` where only one can be. */
export function CheckRow({ checked, role = 'checkbox', ...row }: CheckRowProps) {
  const tick = (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={checked ? 'accent' : 'muted'}
    />
  );
  return <Row {...row} role={role} aria-checked={checked} trailing={tick} />;
}
