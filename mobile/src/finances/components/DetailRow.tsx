import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui';

/** A label and its value, for use in `Rows`. */
export function DetailRow({ label, value }: { label: string; value: ReactNode }) {
  return (
    <View className="min-h-12 flex-row items-center justify-between gap-4 px-4 py-2.5">
      <Text variant="small" color="muted">
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text variant="small" weight="semibold" className="flex-1 text-right">
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}
