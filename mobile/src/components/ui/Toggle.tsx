import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ControlLabelProps = { label: string; hint?: string };

/** The words at the start of a line that ends in a control. */
export function ControlLabel({ label, hint }: ControlLabelProps) {
  return (
    <View className="flex-1">
      <Text weight="semibold">{label}</Text>
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

type ToggleProps = ControlLabelProps & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** A switch whose whole line can be tapped. */
export function Toggle({ label, hint, value, onChange, disabled }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3"
    >
      <ControlLabel label={label} hint={hint} />
      <View
        className={`w-[52px] rounded-full p-1 ${value ? 'items-end bg-action' : 'items-start bg-muted'}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
