import type { Group, PlayerMatchday } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, QueryState, Row, Rows, Section, ShowMore, Text } from '../../components/ui';
import { formatFullDate } from '../../lib';
import { formatStats } from '../format';
import { usePlayerHistory } from '../hooks';
import { PointsChart } from './PointsChart';

const summaryKeys = ['wins', 'draws', 'losses', 'goals', 'assists', 'tackles', 'awards'] as const;

function HistoryRow({ matchday, timeZone }: { matchday: PlayerMatchday; timeZone: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLive = matchday.state === 'live';
  const date = formatFullDate(matchday.startsAt, timeZone);
  return (
    <Row
      title={isLive ? t('rankings.liveMatchday', { date }) : date}
      subtitle={formatStats(
        matchday,
        summaryKeys.filter((key) => matchday[key] > 0),
      )}
      trailing={
        <View className="items-end">
          <Text variant="bar" color="accent">
            {matchday.points}
          </Text>
          <Text variant="tiny" color="muted">
            {t('rankings.headings.points')}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate(isLive ? 'Live' : 'Result', { matchdayId: matchday.id })}
    />
  );
}

export function PlayerHistory({ group, membershipId }: { group: Group; membershipId: string }) {
  const { t } = useTranslation();
  const history = usePlayerHistory(group.id, membershipId);
  return (
    <QueryState query={history}>
      {(matchdays) =>
        matchdays.length === 0 ? (
          <Card>
            <Text variant="small" color="muted">
              {t('rankings.historyEmpty')}
            </Text>
          </Card>
        ) : (
          <>
            <Section title={t('rankings.chart')}>
              <PointsChart matchdays={matchdays} timeZone={group.timeZone} />
            </Section>
            <Section title={t('rankings.history')}>
              <Rows>
                {matchdays.map((matchday) => (
                  <HistoryRow key={matchday.id} matchday={matchday} timeZone={group.timeZone} />
                ))}
              </Rows>
              <ShowMore query={history} />
            </Section>
          </>
        )
      }
    </QueryState>
  );
}
