import { normalizeLine } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '../../components/form';
import type { MatchdayForm } from '../form-values';
import { useMatchdayDefaults } from '../hooks';
import { SuggestionChips } from './SuggestionChips';

export function VenueField({ form, groupId }: { form: MatchdayForm; groupId: string }) {
  const { t } = useTranslation();
  const recentVenues = useMatchdayDefaults(groupId).data?.recentVenues ?? [];
  return (
    <View className="gap-2">
      <TextField
        form={form}
        name="venue"
        label={t('matchdays.form.venue')}
        placeholder={t('matchdays.form.venuePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SuggestionChips
        suggestions={recentVenues.filter((venue) => venue !== normalizeLine(form.values.venue))}
        onSelect={(venue) => void form.setFieldValue('venue', venue)}
      />
    </View>
  );
}
