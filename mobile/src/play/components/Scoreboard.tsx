import { requireTeam } from '@fullside/core';
import type { Team } from '@fullside/core/wire';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib, Card, NameText, Pop, Text } from '../../components/ui';
import { formatScoreLabel } from '../format';
import type { FixtureProps } from './props';
import { TeamName } from './TeamName';

function ScoredSide({ team, score }: { team: Team; score: number }) {
  return (
    <View className="flex-1 items-center">
      <TeamName team={team} />
      <Pop trigger={score}>
        <Text variant="score" color="accent" maxFontSizeMultiplier={1}>
          {score}
        </Text>
      </Pop>
    </View>
  );
}

function PendingSide({ team }: { team: Team }) {
  return (
    <View className="flex-1 items-center gap-1 self-start pt-1">
      <Bib color={team.color} size={40} />
      <NameText
        name={team.name}
        variant="body"
        weight="bold"
        className="self-stretch text-center"
      />
    </View>
  );
}

/** Both teams and their scores, with `children` under them. */
export function Scoreboard({
  matchday,
  fixture,
  children,
}: FixtureProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const home = requireTeam(matchday, fixture.homeTeamId);
  const away = requireTeam(matchday, fixture.awayTeamId);
  return (
    <Card flush>
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={formatScoreLabel(matchday, fixture)}
        className="flex-row items-center px-3 pt-3"
      >
        {fixture.state === 'pending' ? (
          <>
            <PendingSide team={home} />
            <Text variant="stat" color="muted">
              {t('play.versus')}
            </Text>
            <PendingSide team={away} />
          </>
        ) : (
          <>
            <ScoredSide team={home} score={fixture.homeScore} />
            <View className="mt-6 h-1 w-4 rounded-full bg-muted" />
            <ScoredSide team={away} score={fixture.awayScore} />
          </>
        )}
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
