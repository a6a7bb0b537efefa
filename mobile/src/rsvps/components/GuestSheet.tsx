import { defaultSkill, countFreeSpots, limits } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormSheet, requiredString, StepperField, TextField, useForm } from '../../components/form';
import { Callout } from '../../components/ui';
import { addGuest } from '../api';
import { useCachePlayerChange } from '../hooks';
import { formatPriorityEnd } from '../viewer-status';
import type { MatchdayProps, Vacancy } from './matchday-props';

const schema = object({ name: requiredString(limits.nameLength) });

function getVacancyFields(vacancy?: Vacancy) {
  return vacancy && 'team' in vacancy ? { teamId: vacancy.team.id } : vacancy;
}

function WaitlistWarning({ matchday, now }: MatchdayProps) {
  const { t } = useTranslation();
  const time = formatPriorityEnd(matchday, now);
  if (countFreeSpots(matchday) === 0) return <Callout text={t('rsvps.guest.waitsForSpot')} />;
  return time ? <Callout text={t('rsvps.guest.waitsForPriority', { time })} /> : null;
}

type GuestSheetProps = MatchdayProps & { vacancy?: Vacancy; onClose: () => void };

export function GuestSheet({ matchday, now, vacancy, onClose }: GuestSheetProps) {
  const { t } = useTranslation();
  const cachePlayerChange = useCachePlayerChange();
  const form = useForm({
    initialValues: { name: '', skill: defaultSkill },
    schema,
    submit: (values) => addGuest(matchday.id, { ...values, ...getVacancyFields(vacancy) }),
    onSaved(saved) {
      cachePlayerChange(saved);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('rsvps.guest.add')}
      subtitle={t('rsvps.guest.subtitle')}
      submitLabel={t('rsvps.guest.submit')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('rsvps.guest.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <StepperField
        form={form}
        name="skill"
        label={t('rsvps.guest.skill')}
        hint={t('rsvps.guest.skillHint')}
        range={limits.skill}
      />
      {!vacancy && <WaitlistWarning matchday={matchday} now={now} />}
    </FormSheet>
  );
}
