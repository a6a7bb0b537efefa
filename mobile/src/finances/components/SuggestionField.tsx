import type { FormikValues } from 'formik';
import { View } from 'react-native';
import { bindField, TextField, type FieldProps } from '../../components/form';
import { Chip } from '../../components/ui';

/** A text field with chips that fill it in. */
export function SuggestionField<Values extends FormikValues>({
  suggestions,
  ...field
}: FieldProps<Values, string> & { suggestions: readonly string[] }) {
  const { onChange } = bindField<Values, string>(field);
  return (
    <View className="gap-2">
      <TextField {...field} />
      <View className="flex-row flex-wrap gap-2">
        {suggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
        ))}
      </View>
    </View>
  );
}
