import { matchdayStats, type MatchdayTotals, type ResultSummary } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib, Icon, Row, Rows, Section, statIcons, Text } from '../../components/ui';
import { Avatar } from '../../photos';
import { useProfileHandler } from '../hooks';

function LineupRow({ matchday, totals }: { matchday: Matchday; totals: MatchdayTotals }) {
  const { t } = useTranslation();
  const { player } = totals;
  const getProfileHandler = useProfileHandler(matchday.groupId);
  const stats = matchdayStats.filter((stat) => totals[stat] > 0);
  return (
    <Row
      leading={<Avatar person={player} />}
      title={player.displayName}
      subtitle={player.isGuest ? t('results.lineups.guest') : undefined}
      highlighted={player.membershipId === matchday.viewer.membershipId}
      onPress={getProfileHandler(player)}
      trailing={
        <View className="flex-row gap-2">
          {stats.map((stat) => (
            <View
              key={stat}
              role="img"
              aria-label={t(`count.${stat}`, { count: totals[stat] })}
              className="flex-row items-center gap-0.5"
            >
              <Icon
                name={statIcons[stat]}
                size={15}
                color={stat === 'goals' ? 'accent' : 'muted'}
              />
              <Text variant="small" weight="bold">
                {totals[stat]}
              </Text>
            </View>
          ))}
        </View>
      }
    />
  );
}

export function LineupsSection({
  matchday,
  summary,
}: {
  matchday: Matchday;
  summary: ResultSummary;
}) {
  const { t } = useTranslation();
  return (
    <Section title={t('results.lineups.title')}>
      {matchday.teams.map((team) => {
        const attendees = summary.attendees.filter((attendee) => attendee.team.id === team.id);
        return (
          <Rows key={team.id} testID="lineup">
            <View className="flex-row items-center gap-2.5 px-4 py-3">
              <Bib color={team.color} size={24} />
              <Text weight="bold" className="flex-1">
                {team.name}
              </Text>
              <Text variant="caption" color="muted">
                {t('count.players', { count: attendees.length })}
              </Text>
            </View>
            {attendees.map((totals) => (
              <LineupRow key={totals.player.membershipId} matchday={matchday} totals={totals} />
            ))}
          </Rows>
        );
      })}
    </Section>
  );
}
