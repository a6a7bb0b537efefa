import { requireTeam } from '@fullside/core';
import type { Team } from '@fullside/core/wire';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib, Card, Pop, Text } from '../../components/ui';
import { formatScoreLabel } from '../format';
import type { FixtureProps } from './props';

function Side({ team }: { team: Team }) {
  return (
    <View className="flex-1 items-center gap-1">
      <Bib color={team.color} size={30} />
      <Text variant="small" weight="bold" numberOfLines={2} className="text-center">
        {team.name}
      </Text>
    </View>
  );
}

function Score({ value }: { value: number }) {
  return (
    <Pop trigger={value}>
      <Text variant="score" color="accent" maxFontSizeMultiplier={1}>
        {value}
      </Text>
    </Pop>
  );
}

/** Both teams around the score, with `children` under them. */
export function Scoreboard({
  matchday,
  fixture,
  children,
}: FixtureProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Card flush>
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={formatScoreLabel(matchday, fixture)}
        className="flex-row items-center gap-2 px-2 pt-3"
      >
        <Side team={requireTeam(matchday, fixture.homeTeamId)} />
        {fixture.state === 'pending' ? (
          <Text variant="stat" color="muted">
            {t('play.versus')}
          </Text>
        ) : (
          <>
            <Score value={fixture.homeScore} />
            <View className="h-1 w-3.5 rounded-full bg-muted" />
            <Score value={fixture.awayScore} />
          </>
        )}
        <Side team={requireTeam(matchday, fixture.awayTeamId)} />
      </View>
      {children}
    </Card>
  );
}

export function ScoreboardCaption({ text }: { text: string }) {
  return (
    <Text variant="small" weight="semibold" color="muted" className="px-4 pb-3 pt-1 text-center">
      {text}
    </Text>
  );
}
