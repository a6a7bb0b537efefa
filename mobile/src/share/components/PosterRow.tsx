import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePosterUnit } from './PosterText';

/** A row under a hairline. `minHeight` is in poster units. */
export function PosterRow({ minHeight, children }: { minHeight: number; children: ReactNode }) {
  const unit = usePosterUnit();
  return (
    <View
      className="flex-row items-center border-white/20"
      style={{ minHeight: minHeight * unit, borderTopWidth: unit * 0.67 }}
    >
      {children}
    </View>
  );
}
