import { useNow } from '../../api';
import { QueryState } from '../../components/ui';
import { useSettledMatchday } from '../hooks';
import { CompactCard } from './CompactCard';
import { HeroCard } from './HeroCard';

type MatchdayCardProps = {
  matchdayId: string;
  /** A row without a frame, for `Rows` or a flush `Card`. Its list must have seeded the cache. */
  compact?: boolean;
};

export function MatchdayCard({ matchdayId, compact }: MatchdayCardProps) {
  const now = useNow();
  const query = useSettledMatchday(matchdayId, now);
  if (compact) return query.data ? <CompactCard matchday={query.data} now={now} /> : null;
  return (
    <QueryState query={query}>
      {(matchday) => <HeroCard matchday={matchday} now={now} />}
    </QueryState>
  );
}
