import { formatShortTime, hasCapacity } from '@fullside/core';
import type { Group, MatchdayDefaults } from '@fullside/core/wire';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../api';
import { FormScreen, useForm } from '../../components/form';
import { Callout, showToast, Text } from '../../components/ui';
import { formatResetDate, usePlan } from '../../plan';
import { createMatchday } from '../api';
import {
  getStartsAt,
  matchdaySchema,
  toFormValues,
  toNewMatchday,
  type MatchdayValues,
} from '../form-values';
import { useCacheMatchday, useSchedule } from '../hooks';
import { MatchLengthField, RepeatWeeklyField } from './fields';
import { KickoffFields } from './KickoffFields';
import { PriorityCallout } from './PriorityCallout';
import { SizeFields } from './SizeFields';
import { VenueField } from './VenueField';

function QuotaNote({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const plan = usePlan(groupId).data;
  if (!plan || plan.matchdays.limit === null) return null;

  const { used, limit } = plan.matchdays;
  const date = formatResetDate(plan);
  const color = hasCapacity(plan.matchdays) ? 'muted' : 'accent';
  return (
    <Text variant="caption" color={color} className="text-center">
      {t('matchdays.create.quota', { used, limit, date })}
    </Text>
  );
}

/** Shown when a weekly series would create the same matchday. */
function SeriesCallout({ group, values }: { group: Group; values: MatchdayValues }) {
  const { t } = useTranslation();
  const now = useNow();
  const startsAt = getStartsAt(values, group.timeZone);
  const allSeries = useSchedule(group.id).data?.series;
  const opensAt = allSeries?.find(({ nextStartsAt }) => nextStartsAt === startsAt)?.nextOpensAt;
  if (!opensAt) return null;

  const time = formatShortTime(opensAt, group.timeZone, now);
  return <Callout tint="muted" icon="repeat" text={t('matchdays.create.seriesNote', { time })} />;
}

export function NewMatchdayForm({ group, defaults }: { group: Group; defaults: MatchdayDefaults }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const cacheMatchday = useCacheMatchday();
  // Saving again after a lost response must not create a second matchday.
  const [idempotencyKey] = useState(() => randomUUID());

  const form = useForm({
    initialValues: toFormValues(defaults, group.timeZone),
    schema: matchdaySchema,
    submit: (values) =>
      createMatchday(group.id, toNewMatchday(values, group.timeZone), idempotencyKey),
    onSaved: (matchday) => {
      cacheMatchday(matchday);
      showToast(t('matchdays.create.saved'));
      navigation.dispatch(StackActions.replace('Matchday', { matchdayId: matchday.id }));
    },
  });
  const startsAt = getStartsAt(form.values, group.timeZone);
  const isPast = startsAt !== null && new Date(startsAt) < now;

  return (
    <FormScreen
      form={form}
      title={t('matchdays.create.title')}
      subtitle={group.name}
      submitLabel={t(isPast ? 'common.save' : 'matchdays.create.submit')}
      footer={<QuotaNote groupId={group.id} />}
    >
      <KickoffFields form={form} timeZone={group.timeZone} />
      <PriorityCallout group={group} values={form.values} />
      <SeriesCallout group={group} values={form.values} />
      <VenueField form={form} groupId={group.id} />
      <SizeFields form={form} defaultSpotLimit={group.defaultSpotLimit} />
      <MatchLengthField form={form} />
      <RepeatWeeklyField form={form} />
    </FormScreen>
  );
}
