import { formatShortTime, priorityUntil, toMs } from '@fullside/core';
import type { Group } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../api';
import { Callout } from '../../components/ui';
import { getStartsAt, type MatchdayValues } from '../form-values';

type PriorityCalloutProps = {
  values: MatchdayValues;
  group: Pick<Group, 'timeZone' | 'priorityWindowHours'>;
};

/** States who can take a spot, and from when, with the kickoff in `values`. */
export function PriorityCallout({ values, group }: PriorityCalloutProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { timeZone, priorityWindowHours } = group;
  const startsAt = getStartsAt(values, timeZone);
  if (!startsAt || toMs(startsAt) < toMs(now)) return null;

  const priorityEnd = priorityUntil({ startsAt, priorityWindowHours }, now);
  if (priorityEnd) {
    const time = formatShortTime(priorityEnd, timeZone, now);
    return <Callout icon="star-outline" text={t('matchdays.form.priority', { time })} />;
  }
  const text =
    priorityWindowHours > 0
      ? t('matchdays.form.priorityOver')
      : t('matchdays.form.noPriority', { count: values.spotLimit });
  return <Callout icon="people-outline" text={text} />;
}
