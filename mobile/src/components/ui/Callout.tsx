import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ApiError, getErrorMessage } from '../../api';
import { Icon, tints, type IconName, type Tint } from './Icon';
import { Text } from './Text';

type CalloutProps = {
  text: string;
  title?: string;
  tint?: Tint;
  icon?: IconName;
  children?: ReactNode;
};

/** A highlighted message. `children` render below the text. */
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

/** Shows the message of `error`, if there is one. */
export function ErrorCallout({ error }: { error: unknown }) {
  // The upgrade prompt reports a plan limit. A copy here would remain after the upgrade.
  const isPlanLimit = error instanceof ApiError && error.status === 402;
  if (!error || isPlanLimit) return null;
  return <Callout tint="bad" icon="alert-circle-outline" text={getErrorMessage(error)} />;
}
