import type { Group } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Section } from '../../components/ui';
import { MatchdayCard } from '../../rsvps';
import { ScheduleButton } from './ScheduleButton';

export function NextMatchday({ group, matchdayId }: { group: Group; matchdayId: string }) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('overview.nextMatchday')}
      action={group.viewer.role === 'admin' && <ScheduleButton groupId={group.id} />}
    >
      <MatchdayCard matchdayId={matchdayId} />
    </Section>
  );
}

type NoNextMatchdayProps = { group: Group; opensAutomatically: boolean };

export function NoNextMatchday({ group, opensAutomatically }: NoNextMatchdayProps) {
  const { t } = useTranslation();
  const isAdmin = group.viewer.role === 'admin';
  const roleHint = t(isAdmin ? 'overview.noMatchdayAdmin' : 'overview.noMatchdayMember');
  return (
    <Section title={t('overview.nextMatchday')}>
      <Card flush>
        <EmptyState
          icon="calendar-outline"
          title={t('overview.noMatchday')}
          body={opensAutomatically ? t('overview.noMatchdaySeries') : roleHint}
        >
          {isAdmin && <ScheduleButton primary={!opensAutomatically} groupId={group.id} />}
        </EmptyState>
      </Card>
    </Section>
  );
}
