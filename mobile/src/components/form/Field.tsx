import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';

type FieldFrameProps = { label: string; hint?: string; error?: string; children: ReactNode };

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldFrameProps) {
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="small" color="bad" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export type InputProps = Omit<TextInputProps, 'className'> & { label: string; invalid?: boolean };

/** A bare text box, such as a search. In a form, use `TextField`. */
export function Input({ label, invalid, ...input }: InputProps) {
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={usePalette().muted}
      textAlignVertical={input.multiline ? 'top' : 'center'}
      {...input}
      className={`rounded-field border bg-row px-4 py-3 font-regular text-[16px] text-ink focus:border-accent web:outline-none ${input.multiline ? 'max-h-72 min-h-36' : 'min-h-[52px]'} ${invalid ? 'border-bad' : 'border-line'}`}
    />
  );
}

type PickerButtonProps = {
  label: string;
  text: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
};

/** Looks like a text box, and opens a picker. */
export function PickerButton({ label, text, icon, ...touchable }: PickerButtonProps) {
  return (
    <Touchable
      {...touchable}
      aria-label={`${label}: ${text}`}
      className="flex-row items-center gap-2 rounded-field border border-line bg-row px-4 py-3.5"
    >
      <Text numberOfLines={1} className="flex-1">
        {text}
      </Text>
      <Icon name={icon} color="muted" />
    </Touchable>
  );
}
