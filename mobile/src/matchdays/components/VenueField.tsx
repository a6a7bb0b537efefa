import { normalizeLine } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { SuggestionField } from '../../components/form';
import type { MatchdayForm } from '../form-values';
import { useMatchdayDefaults } from '../hooks';

export function VenueField({ form, groupId }: { form: MatchdayForm; groupId: string }) {
  const { t } = useTranslation();
  const recentVenues = useMatchdayDefaults(groupId).data?.recentVenues ?? [];
  return (
    <SuggestionField
      form={form}
      name="venue"
      label={t('matchdays.form.venue')}
      placeholder={t('matchdays.form.venuePlaceholder')}
      autoCapitalize="words"
      returnKeyType="done"
      suggestions={recentVenues.filter((venue) => venue !== normalizeLine(form.values.venue))}
    />
  );
}
