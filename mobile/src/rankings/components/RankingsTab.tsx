import { pointValues } from '@fullside/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryState } from '../../components/ui';
import { GroupTab } from '../../groups';
import { useRankings } from '../hooks';
import { RankingsTable } from './RankingsTable';

export function RankingsTab({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rankings = useRankings(groupId);

  const emptyState = (
    <EmptyState
      icon="podium-outline"
      title={t('rankings.emptyTitle')}
      body={`${t('rankings.emptyBody')} ${t('rankings.scoring', pointValues)}`}
    >
      <Button
        variant="secondary"
        label={t('rankings.seeMatchdays')}
        onPress={() => navigation.navigate('Group', { groupId, screen: 'Matchdays' })}
      />
    </EmptyState>
  );
  return (
    <GroupTab groupId={groupId}>
      {(group) => (
        <QueryState query={rankings}>
          {(players) =>
            players.some(({ games, points, tackles }) => games > 0 || points > 0 || tackles > 0) ? (
              <RankingsTable group={group} players={players} />
            ) : (
              emptyState
            )
          }
        </QueryState>
      )}
    </GroupTab>
  );
}
