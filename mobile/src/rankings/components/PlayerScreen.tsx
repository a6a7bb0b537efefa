import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api';
import { EmptyState, QueryState, Screen } from '../../components/ui';
import { useGroup } from '../../groups';
import { useRankings } from '../hooks';
import { PlayerHistory } from './PlayerHistory';
import { PlayerSummary } from './PlayerSummary';

export function PlayerScreen({ groupId, membershipId }: { groupId: string; membershipId: string }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: group } = useGroup(groupId);
  const rankings = useRankings(groupId);
  const player = rankings.data?.find((ranked) => ranked.membershipId === membershipId);

  return (
    <Screen
      title={t('rankings.player')}
      subtitle={group?.name}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.rankings(groupId) })}
    >
      <QueryState query={rankings}>
        {(players) =>
          player ? (
            <>
              <PlayerSummary player={player} playerCount={players.length} />
              {group && <PlayerHistory group={group} membershipId={membershipId} />}
            </>
          ) : (
            <EmptyState
              icon="person-outline"
              title={t('rankings.unrankedTitle')}
              body={t('rankings.unrankedBody')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
