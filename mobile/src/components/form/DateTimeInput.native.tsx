import { formatCalendarDate, toWallTime } from '@fullside/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import { usePalette } from '../../theme';
import type { DateTimeInputProps } from './date-time-props';
import { PickerButton } from './Field';

/** The system's pickers. They run in UTC, so that the phone's own zone shifts and skips nothing. */
export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const palette = usePalette();
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, picked: Date) => onChange(toWallTime(picked, 'UTC')[mode]),
  };

  if (Platform.OS === 'ios') {
    return (
      <View className="min-h-11 items-start justify-center">
        <DateTimePicker
          {...picker}
          display="compact"
          accessibilityLabel={label}
          accentColor={palette.action}
        />
      </View>
    );
  }
  return (
    <PickerButton
      label={label}
      text={mode === 'date' ? formatCalendarDate(value, 'EEE d MMM yyyy') : value}
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    />
  );
}
