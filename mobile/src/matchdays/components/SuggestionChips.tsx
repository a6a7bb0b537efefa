import { View } from 'react-native';
import { Chip } from '../../components/ui';

type SuggestionChipsProps = { suggestions: string[]; onSelect: (suggestion: string) => void };

/** Values that fill in the text field above with one tap. */
export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps) {
  if (suggestions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </View>
  );
}
