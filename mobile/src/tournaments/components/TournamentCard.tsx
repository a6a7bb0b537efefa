import { formatKickoff } from '@fullside/core';
import type { Tournament } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, IconTile, Meter, Text } from '../../components/ui';
import { formatSummary, getNextMatchday, getSquadName } from '../selectors';

const formatIcons = { league: 'list-outline', knockout: 'git-network-outline' } as const;
const stateTints = { setup: 'accent', running: 'good', finished: 'muted' } as const;

function Champions({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const names = tournament.championSquadIds.map((id) => getSquadName(tournament, id));
  return (
    <View
      testID="champions"
      className="flex-row items-center gap-3 rounded-field bg-accent-soft p-3.5"
    >
      <Icon name="trophy" size={32} color="accent" />
      <View className="flex-1">
        <Text variant="label" color="accent">
          {t('tournaments.champion', { count: names.length })}
        </Text>
        {names.map((name) => (
          <Text key={name} variant="bar" numberOfLines={name.includes(' ') ? 2 : 1}>
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Progress({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { pairings, state, endedEarly, timeZone } = tournament;
  const gameCount = pairings.filter(({ status }) => status !== 'bye').length;
  const playedCount = pairings.filter(({ status }) => status === 'done').length;
  const nextMatchday = getNextMatchday(tournament);
  return (
    <>
      <Meter fraction={playedCount / gameCount} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="small" weight="semibold">
            {t('tournaments.progress', { played: playedCount, count: gameCount })}
          </Text>
          {nextMatchday && (
            <Text variant="caption" color="muted">
              {nextMatchday.state === 'live'
                ? t('tournaments.playingNow')
                : t('tournaments.nextMatchday', {
                    kickoff: formatKickoff(nextMatchday.startsAt, timeZone),
                  })}
            </Text>
          )}
        </View>
        <Badge
          tint={stateTints[state]}
          label={endedEarly ? t('tournaments.endedEarly') : t(`tournaments.states.${state}`)}
        />
      </View>
    </>
  );
}

export function TournamentCard({ tournament }: { tournament: Tournament }) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile name={formatIcons[tournament.format]} />
        <View className="flex-1">
          <Text variant="bar">{tournament.name}</Text>
          <Text variant="caption" color="muted">
            {formatSummary(tournament)}
          </Text>
        </View>
      </View>
      {tournament.championSquadIds.length > 0 ? (
        <Champions tournament={tournament} />
      ) : (
        <Progress tournament={tournament} />
      )}
    </Card>
  );
}
