import { getVotingState, toMs } from '@fullside/core';
import type { Matchday, MatchdayAwards } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../api';
import { Badge, Callout, QueryState, Section } from '../../components/ui';
import type { OptimisticMatchday } from '../../sync';
import { useAwards } from '../hooks';
import { Ballot } from './Ballot';
import { Winners } from './Winners';

function TimeLeft({ closesAt }: { closesAt: string }) {
  const { t } = useTranslation();
  const minutes = Math.ceil((toMs(closesAt) - useNow().getTime()) / 60_000);
  if (minutes <= 0) return null;
  const label =
    minutes < 60
      ? t('awards.minutesLeft', { count: minutes })
      : t('awards.hoursLeft', { count: Math.floor(minutes / 60) });
  return <Badge tint="accent" icon="time-outline" label={label} />;
}

function AwardsContent({ matchday, data }: { matchday: Matchday; data: MatchdayAwards }) {
  const { t } = useTranslation();
  const votingState = getVotingState(matchday, useNow());
  if (data.state === 'closed') return <Winners matchday={matchday} awards={data.awards} />;
  if (votingState === 'closed') return <Callout tint="muted" text={t('awards.counting')} />;
  return <Ballot matchday={matchday} awards={data.awards} />;
}

export function AwardsSection({ matchday }: { matchday: OptimisticMatchday }) {
  const { t } = useTranslation();
  const query = useAwards(matchday);
  const closesAt = query.data?.closesAt;
  const isFinishQueued = matchday.pending.some((action) => action.type === 'finish');
  return (
    <Section title={t('awards.title')} action={closesAt ? <TimeLeft closesAt={closesAt} /> : null}>
      {isFinishQueued ? (
        <Callout tint="muted" icon="time-outline" text={t('awards.pending')} />
      ) : (
        <QueryState query={query}>
          {(data) => <AwardsContent matchday={matchday} data={data} />}
        </QueryState>
      )}
    </Section>
  );
}
