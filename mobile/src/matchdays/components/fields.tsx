import { limits } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { StepperField, ToggleField } from '../../components/form';
import type { MatchdayForm } from '../form-values';

// Short rotation games last 7 or 12 minutes; longer ones are a multiple of 5.
const singleMinuteStepLimit = 15;

export function MatchLengthField({ form }: { form: MatchdayForm }) {
  const { t } = useTranslation();
  return (
    <StepperField
      form={form}
      name="matchLengthMin"
      label={t('matchdays.form.matchLength')}
      hint={t('matchdays.form.matchLengthHint')}
      range={limits.matchLengthMin}
      step={form.values.matchLengthMin <= singleMinuteStepLimit ? 1 : 5}
    />
  );
}

export function RepeatWeeklyField({ form }: { form: MatchdayForm }) {
  const { t } = useTranslation();
  return (
    <ToggleField
      form={form}
      name="repeatsWeekly"
      label={t('matchdays.form.repeatsWeekly')}
      hint={t('matchdays.form.repeatsWeeklyHint')}
    />
  );
}
