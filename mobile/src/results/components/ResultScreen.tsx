import { formatKickoff, summarizeResult } from '@fullside/core';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queryKeys } from '../../api';
import { AwardsSection } from '../../awards';
import { Badge, Button, Entrance, pagePadding, QueryState, Screen } from '../../components/ui';
import { useMatchday, type OptimisticMatchday } from '../../sync';
import { HighlightsSection } from './HighlightsSection';
import { LeadersSection } from './LeadersSection';
import { LineupsSection } from './LineupsSection';
import { NoResult } from './NoResult';
import { ResultHero } from './ResultHero';
import { ResultMenu } from './ResultMenu';
import { YourDay } from './YourDay';

function ResultContent({ matchday }: { matchday: OptimisticMatchday }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = summarizeResult(matchday);
  const hasGames = summary.games.length > 0;
  return (
    <>
      <ResultHero matchday={matchday} summary={summary} />
      <Entrance style={pagePadding}>
        {matchday.editedAt ? (
          <View className="-my-2 items-center">
            <Badge
              icon="create-outline"
              label={t('results.edited', {
                time: formatKickoff(matchday.editedAt, matchday.timeZone),
              })}
            />
          </View>
        ) : null}
        {!hasGames && matchday.viewer.role === 'admin' && (
          <Button
            icon="create-outline"
            label={t('results.noGames.enter')}
            onPress={() => navigation.navigate('Games', { matchdayId: matchday.id })}
          />
        )}
        {hasGames && <LeadersSection matchday={matchday} summary={summary} />}
        <AwardsSection matchday={matchday} />
        {hasGames && <YourDay matchday={matchday} summary={summary} />}
        {hasGames && <HighlightsSection matchday={matchday} summary={summary} />}
        <LineupsSection matchday={matchday} summary={summary} />
      </Entrance>
    </>
  );
}

export function ResultScreen({ matchdayId }: { matchdayId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const query = useMatchday(matchdayId);
  const isFinished = query.data?.state === 'finished';
  const isAdmin = query.data?.viewer.role === 'admin';
  return (
    <Screen
      layout="flush"
      title={t('results.title')}
      subtitle={query.data?.groupName}
      actions={isFinished && isAdmin && <ResultMenu matchdayId={matchdayId} />}
      footer={
        isFinished && (
          <Button
            variant="gold"
            icon="share-outline"
            label={t('results.share')}
            onPress={() => navigation.navigate('Share', { matchdayId })}
          />
        )
      }
      onRefresh={() =>
        queryClient.invalidateQueries({ queryKey: queryKeys.matchdayRoot(matchdayId) })
      }
    >
      <QueryState query={query} inset>
        {(matchday) =>
          isFinished ? <ResultContent matchday={matchday} /> : <NoResult matchday={matchday} />
        }
      </QueryState>
    </Screen>
  );
}
