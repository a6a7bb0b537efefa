import type { FormikValues } from 'formik';
import { View } from 'react-native';
import { Chip } from '../ui';
import type { InputProps } from './Field';
import { TextField } from './fields';
import { bindField, type FieldProps } from './useForm';

/** A text field with chips that set its value. */
export function SuggestionField<Values extends FormikValues>({
  suggestions,
  ...field
}: FieldProps<Values, string> & InputProps & { suggestions: readonly string[] }) {
  const { onChange } = bindField<Values, string>(field);
  return (
    <View className="gap-2">
      <TextField {...field} />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
          ))}
        </View>
      )}
    </View>
  );
}
