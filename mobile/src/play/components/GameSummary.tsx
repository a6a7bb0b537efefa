import { requireTeam } from '@fullside/core';
import type { Team } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib, NameText, Text } from '../../components/ui';
import { formatFixtureStatus } from '../format';
import type { FixtureProps } from './props';

function Side({ team, isHome }: { team: Team; isHome?: boolean }) {
  return (
    <View className={`flex-1 items-center gap-1 ${isHome ? 'flex-row' : 'flex-row-reverse'}`}>
      <Bib color={team.color} size={20} />
      <NameText
        name={team.name}
        variant="small"
        weight="semibold"
        className={`flex-1 ${isHome ? 'text-left' : 'text-right'}`}
      />
    </View>
  );
}

/** A game in a list: its number, state and score. `actionLabel` says what a tap on it does. */
export function GameSummary({
  matchday,
  fixture,
  actionLabel,
}: FixtureProps & { actionLabel?: string }) {
  const { t } = useTranslation();
  const number = matchday.fixtures.indexOf(fixture) + 1;
  const isPending = fixture.state === 'pending';
  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text
          variant="caption"
          color={fixture.state === 'live' ? 'bad' : 'muted'}
          className="shrink"
        >
          {[t('play.gameNumber', { number }), formatFixtureStatus(matchday, fixture)].join(' · ')}
        </Text>
        {actionLabel ? (
          <Text variant="caption" weight="bold" color="accent">
            {actionLabel}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center gap-2">
        <Side isHome team={requireTeam(matchday, fixture.homeTeamId)} />
        <Text variant="heading" color={isPending ? 'muted' : 'accent'}>
          {isPending
            ? t('play.versus')
            : t('play.score', { home: fixture.homeScore, away: fixture.awayScore })}
        </Text>
        <Side team={requireTeam(matchday, fixture.awayTeamId)} />
      </View>
    </View>
  );
}
