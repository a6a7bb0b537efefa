import { View } from 'react-native';

const fills = { accent: 'bg-accent', good: 'bg-good', bad: 'bg-bad' };

type MeterProps = { fraction: number; color?: keyof typeof fills };

/** A bar filled to `fraction`, from 0 to 1. It is decorative: state the value in text beside it. */
export function Meter({ fraction, color = 'accent' }: MeterProps) {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-line">
      <View
        className={`h-2 rounded-full ${fraction > 0 ? 'min-w-2' : 'min-w-0'} ${fills[color]}`}
        style={{ width: `${Math.min(fraction, 1) * 100}%` }}
      />
    </View>
  );
}
