import { getOnlyGame, type GameSide, type GameSummary, type ResultSummary } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib, Card, Icon, Rows, Section, NameText, Text, Touchable } from '../../components/ui';
import { formatAdvancingTeam, formatScoreLine } from '../format';
import { Callouts } from './Callouts';
import { Timeline } from './Timeline';

function GameTeam({ game, side }: { game: GameSummary; side: GameSide }) {
  const { name, color } = game.teams[side];
  const hasLost = game.winnerSide !== null && game.winnerSide !== side;
  return (
    <View
      className={`flex-1 items-center gap-1 ${side === 'home' ? 'flex-row-reverse' : 'flex-row'}`}
    >
      <Bib color={color} size={18} />
      <NameText
        name={name}
        variant="small"
        weight={game.winnerSide === side ? 'bold' : 'regular'}
        color={hasLost ? 'muted' : 'ink'}
        className={`flex-1 ${side === 'home' ? 'text-right' : 'text-left'}`}
      />
    </View>
  );
}

function GameScore({ game }: { game: GameSummary }) {
  const advancingTeam = formatAdvancingTeam(game);
  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-1.5">
        <GameTeam game={game} side="home" />
        <Text variant="bar" className="min-w-10 text-center">
          {`${game.fixture.homeScore}–${game.fixture.awayScore}`}
        </Text>
        <GameTeam game={game} side="away" />
      </View>
      {advancingTeam ? (
        <Text variant="caption" color="accent" className="text-center">
          {advancingTeam}
        </Text>
      ) : null}
    </View>
  );
}

type CollapsibleGameProps = { game: GameSummary; number: number; children: ReactNode };

function CollapsibleGame({ game, number, children }: CollapsibleGameProps) {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(number === 1);
  return (
    <>
      <Touchable
        aria-label={t('results.highlights.game', { number, score: formatScoreLine(game) })}
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        className="flex-row items-center p-3"
      >
        <Text variant="caption" weight="bold" color="muted" className="min-w-5 text-center">
          {number}
        </Text>
        <GameScore game={game} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

export function HighlightsSection({
  matchday,
  summary,
}: {
  matchday: Matchday;
  summary: ResultSummary;
}) {
  const { t } = useTranslation();
  const onlyGame = getOnlyGame(summary);
  const winningGoalIds = summary.callouts.winningGoals.map(({ eventId }) => eventId);
  return (
    <Section title={t('results.highlights.title')}>
      <Callouts matchday={matchday} summary={summary} />
      {onlyGame ? (
        <Card flush>
          <View className="flex-row p-3">
            <GameScore game={onlyGame} />
          </View>
          <Timeline matchday={matchday} game={onlyGame} winningGoalIds={winningGoalIds} />
        </Card>
      ) : (
        <Rows>
          {summary.games.map((game, index) => (
            <CollapsibleGame key={game.fixture.id} game={game} number={index + 1}>
              <Timeline matchday={matchday} game={game} winningGoalIds={winningGoalIds} />
            </CollapsibleGame>
          ))}
        </Rows>
      )}
    </Section>
  );
}
