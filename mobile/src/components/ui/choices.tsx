import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that only does something, such as filling in a field. */
  selected?: boolean;
  disabled?: boolean;
};

/** Put chips in a `flex-row flex-wrap gap-2`. */
export function Chip({ label, selected, ...touchable }: ChipProps) {
  return (
    <Touchable
      {...touchable}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      className={`max-w-full items-center justify-center rounded-button border px-3.5 ${selected ? 'border-accent bg-accent-soft' : 'border-line bg-row'}`}
    >
      <Text variant="small" weight="semibold" color={selected ? 'accent' : 'ink'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export type Option<Value> = { value: Value; label: string };

type ChoiceProps<Value> = {
  /** Read out for the whole set. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One of two to four, all in view. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-field bg-row p-1">
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={`flex-1 items-center justify-center rounded-button px-1 ${option.value === value ? 'bg-action' : 'bg-row'}`}
        >
          <Text
            variant="small"
            weight="bold"
            color={option.value === value ? 'white' : 'muted'}
            className="text-center"
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** Switches between the parts of a detail page. */
export function UnderlineTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row gap-5 border-b border-line">
      {options.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          className={`shrink items-center justify-center border-accent ${tab.value === value ? 'border-b-2' : 'pb-0.5'}`}
        >
          <Text
            weight="semibold"
            color={tab.value === value ? 'accent' : 'muted'}
            numberOfLines={1}
          >
            {tab.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
