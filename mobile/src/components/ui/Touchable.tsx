import { Pressable, type PressableProps } from 'react-native';

export type TouchableProps = PressableProps;

/** Anything that can be tapped: large enough for a thumb, and it shows that it was pressed. */
export function Touchable({ className = '', ...pressable }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressable}
      className={`min-h-11 min-w-11 active:opacity-70 ${pressable.disabled ? 'opacity-50' : 'opacity-100'} ${className}`}
    />
  );
}
