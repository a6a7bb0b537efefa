import { formatInZone } from '@fullside/core';
import type { Group } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryState, Row, Rows, Section, ShowMore } from '../../components/ui';
import { useGroups } from '../../groups';
import { SeriesRow, useSchedule, type CachedSchedule } from '../../matchdays';
import { MatchdayCard } from '../../rsvps';
import { NextMatchday, NoNextMatchday } from './NextMatchday';
import { SetupSteps } from './SetupSteps';

type ScheduleProps = { group: Group; schedule: CachedSchedule };

/** The next matchday, or else the draft that the plan is blocking. */
const getHeroMatchdayId = ({ nextMatchdayId, series }: CachedSchedule) =>
  nextMatchdayId ?? series.find(({ nextOpensAt }) => nextOpensAt === null)?.lastMatchdayId;

function EmptySchedule({ group, schedule: { hasMatchdays, series } }: ScheduleProps) {
  if (!hasMatchdays && group.viewer.role === 'admin') return <SetupSteps group={group} />;
  return <NoNextMatchday group={group} opensAutomatically={series.length > 0} />;
}

function LastResult({ group, schedule: { lastResult } }: ScheduleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!lastResult) return null;

  const date = formatInZone(lastResult.startsAt, group.timeZone, 'EEE d MMM');
  return (
    <Rows>
      <Row
        icon="trophy-outline"
        title={t('overview.lastResult')}
        subtitle={t('overview.lastResultSubtitle', { date, venue: lastResult.venue })}
        onPress={() => navigation.navigate('Result', { matchdayId: lastResult.id })}
      />
    </Rows>
  );
}

function UpcomingMatchdays({ group, schedule }: ScheduleProps) {
  const { t } = useTranslation();
  const matchdayIds = schedule.matchdayIds.filter((id) => id !== getHeroMatchdayId(schedule));
  if (matchdayIds.length === 0 && schedule.series.length === 0) return null;
  return (
    <Section title={t('overview.upcoming')}>
      <Rows testID="upcoming-matchdays">
        {matchdayIds.map((id) => (
          <MatchdayCard key={id} compact matchdayId={id} />
        ))}
        {schedule.series.map((series) => (
          <SeriesRow key={`series-${series.lastMatchdayId}`} group={group} series={series} />
        ))}
      </Rows>
    </Section>
  );
}

export function ScheduleSections({ group }: { group: Group }) {
  const query = useSchedule(group.id);
  const listedMatchdayId = useGroups().data?.find(({ id }) => id === group.id)?.nextMatchdayId;
  // The group list has cached the next matchday, so it shows while the schedule loads, and offline.
  const nextMatchdayId = query.data ? getHeroMatchdayId(query.data) : listedMatchdayId;

  return (
    <>
      {nextMatchdayId ? (
        <NextMatchday group={group} matchdayId={nextMatchdayId} />
      ) : (
        <QueryState query={query}>
          {(schedule) => <EmptySchedule group={group} schedule={schedule} />}
        </QueryState>
      )}
      {query.data && <LastResult group={group} schedule={query.data} />}
      {query.data && <UpcomingMatchdays group={group} schedule={query.data} />}
      <ShowMore query={query} />
    </>
  );
}
