import { findPlayer, limits } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  FormSheet,
  optionalString,
  SuggestionField,
  ToggleField,
  useForm,
} from '../../components/form';
import { Callout } from '../../components/ui';
import { cancelMatchday } from '../api';
import { useCacheMatchday } from '../hooks';

const schema = object({ reason: optionalString(limits.noteLength) });
const commonReasons = ['weather', 'players', 'venue'] as const;

/** Confirmed players who cannot receive the cancellation notice. */
function getNamesWithoutAccount(matchday: Matchday) {
  return matchday.confirmed
    .flatMap(({ membershipId }) => findPlayer(matchday, membershipId) ?? [])
    .filter(({ hasAccount }) => !hasAccount)
    .map(({ displayName }) => displayName);
}

type CancelReasonSheetProps = { matchday: Matchday; subtitle: string; onClose: () => void };

export function CancelReasonSheet({ matchday, subtitle, onClose }: CancelReasonSheetProps) {
  const { t } = useTranslation();
  const cacheMatchday = useCacheMatchday();
  const form = useForm({
    initialValues: { reason: '', stopsSeries: false },
    schema,
    submit: (values) => cancelMatchday(matchday.id, values),
    onSaved: (cancelled) => {
      cacheMatchday(cancelled);
      onClose();
    },
  });
  const names = getNamesWithoutAccount(matchday).join(', ');

  return (
    <FormSheet
      danger
      form={form}
      title={t('matchdays.cancel.reasonTitle')}
      subtitle={subtitle}
      submitLabel={t('matchdays.cancel.submit')}
      onClose={onClose}
    >
      <SuggestionField
        form={form}
        name="reason"
        label={t('matchdays.cancel.reason')}
        hint={t('matchdays.cancel.reasonHint')}
        returnKeyType="done"
        suggestions={commonReasons.map((key) => t(`matchdays.cancel.reasons.${key}`))}
      />
      {matchday.repeatsWeekly && (
        <ToggleField
          form={form}
          name="stopsSeries"
          label={t('matchdays.cancel.stopsSeries')}
          hint={t('matchdays.cancel.stopsSeriesHint')}
        />
      )}
      {names ? <Callout text={t('matchdays.cancel.playersWithoutAccount', { names })} /> : null}
    </FormSheet>
  );
}
