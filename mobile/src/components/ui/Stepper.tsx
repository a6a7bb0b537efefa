import type { Range } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

export type StepperProps = {
  label: string;
  value: number;
  range: Range;
  step?: number;
  onChange: (value: number) => void;
};

/** Minus, a number, plus. The label is only read out. */
export function Stepper({ label, value, range, step = 1, onChange }: StepperProps) {
  const { t } = useTranslation();
  const lower = Math.max(range.min, (Math.ceil(value / step) - 1) * step);
  const higher = Math.min(range.max, (Math.floor(value / step) + 1) * step);
  return (
    <View role="group" aria-label={label} className="flex-row items-center">
      <IconButton
        icon="remove"
        label={t('form.decrease', { label })}
        disabled={value <= range.min}
        onPress={() => onChange(lower)}
      />
      <Text variant="bar" aria-live="polite" className="min-w-11 px-1 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('form.increase', { label })}
        disabled={value >= range.max}
        onPress={() => onChange(higher)}
      />
    </View>
  );
}
