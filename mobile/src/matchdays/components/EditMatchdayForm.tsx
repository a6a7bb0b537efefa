import { canResizeMatchday, formatKickoff } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../api';
import { FormScreen, ToggleField, useForm } from '../../components/form';
import { Callout, requestConfirmation, showToast, Text } from '../../components/ui';
import { editMatchday } from '../api';
import { getEditPreview } from '../edit-preview';
import { matchdaySchema, toFormValues, toMatchdayPatch, type MatchdayForm } from '../form-values';
import { useCacheMatchday } from '../hooks';
import { MatchLengthField, RepeatWeeklyField } from './fields';
import { KickoffFields } from './KickoffFields';
import { PriorityCallout } from './PriorityCallout';
import { SizeFields } from './SizeFields';
import { VenueField } from './VenueField';

const moveStyles = {
  promoted: { tint: 'good', icon: 'arrow-up-circle-outline' },
  demoted: { tint: 'bad', icon: 'arrow-down-circle-outline' },
} as const;

function MovesCallout({ kind, names }: { kind: keyof typeof moveStyles; names: string[] }) {
  const { t } = useTranslation();
  if (names.length === 0) return null;
  const title = t(`matchdays.edit.${kind}`, { count: names.length });
  return <Callout {...moveStyles[kind]} title={title} text={names.join(', ')} />;
}

function EditFooter({ form, isAnnounced }: { form: MatchdayForm; isAnnounced: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      {form.initialValues.repeatsWeekly && form.values.repeatsWeekly && (
        <ToggleField
          form={form}
          name="appliesToSeries"
          label={t('matchdays.edit.appliesToSeries')}
        />
      )}
      {isAnnounced && (
        <Text variant="caption" color="muted" className="text-center">
          {t('matchdays.edit.announcement')}
        </Text>
      )}
    </>
  );
}

export function EditMatchdayForm({ matchday }: { matchday: Matchday }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const cacheMatchday = useCacheMatchday();
  const { id, state, timeZone } = matchday;
  const [initialValues] = useState(() => toFormValues(matchday, timeZone));

  const form = useForm({
    initialValues,
    schema: matchdaySchema,
    submit: (values) => editMatchday(id, toMatchdayPatch(values, initialValues, timeZone)),
    onSaved: (saved) => {
      cacheMatchday(saved);
      showToast(t('matchdays.edit.saved'));
      navigation.dispatch(StackActions.popTo('Matchday', { matchdayId: id }));
    },
  });
  const { hasChanges, isAnnounced, promotedNames, demotedNames } = getEditPreview(
    matchday,
    form,
    now,
  );

  async function confirmAndSubmit() {
    const confirmed =
      demotedNames.length === 0 ||
      (await requestConfirmation({
        title: t('matchdays.edit.demoted', { count: demotedNames.length }),
        body: demotedNames.join(', '),
        confirmLabel: t('matchdays.edit.confirmDemotion'),
        cancelLabel: t('form.keepEditing'),
      }));
    if (confirmed) form.submit();
  }

  return (
    <FormScreen
      form={{ ...form, submit: () => void confirmAndSubmit() }}
      title={t('matchdays.edit.title')}
      subtitle={formatKickoff(matchday.startsAt, timeZone)}
      submitLabel={t('matchdays.edit.submit')}
      footer={hasChanges && <EditFooter form={form} isAnnounced={isAnnounced} />}
    >
      <KickoffFields form={form} timeZone={timeZone} />
      {state === 'open' && <PriorityCallout group={matchday} values={form.values} />}
      <VenueField form={form} groupId={matchday.groupId} />
      {canResizeMatchday(matchday) ? (
        <SizeFields form={form} />
      ) : (
        <Callout tint="muted" icon="lock-closed-outline" text={t('refusal.edit_locked')} />
      )}
      <MovesCallout kind="demoted" names={demotedNames} />
      <MovesCallout kind="promoted" names={promotedNames} />
      <MatchLengthField form={form} />
      {state !== 'draft' && <RepeatWeeklyField form={form} />}
    </FormScreen>
  );
}
