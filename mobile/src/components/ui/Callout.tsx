import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api';
import { Icon, tints, type IconName, type Tint } from './Icon';
import { Text } from './Text';

type CalloutProps = {
  text: string;
  title?: string;
  tint?: Tint;
  icon?: IconName;
  children?: ReactNode;
};

/** A sentence that must not be missed, with room for a button under it. */
export function Callout({
  text,
  title,
  tint = 'accent',
  icon = 'information-circle-outline',
  children,
}: CalloutProps) {
  return (
    <View
      role={tint === 'bad' ? 'alert' : undefined}
      className={`gap-3 rounded-field p-3.5 ${tints[tint]}`}
    >
      <View className="flex-row gap-2.5">
        <Icon name={icon} color={tint} />
        <View className="flex-1">
          {title ? (
            <Text variant="small" weight="bold">
              {title}
            </Text>
          ) : null}
          <Text variant="small">{text}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

/** Shows why something failed, or nothing while it hasn't. */
export function ErrorCallout({ error }: { error: unknown }) {
  return error ? (
    <Callout tint="bad" icon="alert-circle-outline" text={getErrorMessage(error)} />
  ) : null;
}
