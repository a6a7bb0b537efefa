import { formatKickoff } from '@fullside/core';
import type { Group, Matchday } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, PickerButton } from '../../components/form';
import type { TournamentForm } from '../form-values';
import { MatchdayPicker } from './MatchdayPicker';

type StartMatchdayFieldProps = {
  form: TournamentForm;
  group: Group;
  /** The selected matchday, unless a new one is to be scheduled. */
  matchday?: Matchday;
};

export function StartMatchdayField({ form, group, matchday }: StartMatchdayFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('tournaments.form.startMatchday');
  const selected = matchday ?? form.values.startMatchday?.newMatchday;
  return (
    <Field
      label={label}
      hint={selected?.venue}
      error={form.submitCount > 0 ? form.errors.startMatchday : undefined}
    >
      <PickerButton
        label={label}
        text={selected ? formatKickoff(selected.startsAt, group.timeZone) : t('form.choose')}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MatchdayPicker
          groupId={group.id}
          timeZone={group.timeZone}
          teams={form.values.teams}
          onSelect={(body) => form.setFieldValue('startMatchday', body)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
