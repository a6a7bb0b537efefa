import { findPlayer, getOnlyGame, type GameSummary, type ResultSummary } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { Row, Rows, type IconName } from '../../components/ui';

type CalloutRow = { icon: IconName; title: string; lines: string[] };

/** Hat-tricks, comebacks and, for a single game, the winning goal. */
export function Callouts({ matchday, summary }: { matchday: Matchday; summary: ResultSummary }) {
  const { t } = useTranslation();
  const { hatTricks, comebacks, winningGoals } = summary.callouts;
  const isSingleGame = getOnlyGame(summary) !== undefined;
  const getName = (playerId: string) =>
    findPlayer(matchday, playerId)?.displayName ?? t('results.unknownPlayer');
  const appendGameNumber = (text: string, game: GameSummary) =>
    isSingleGame
      ? text
      : t('results.callouts.inGame', { text, number: summary.games.indexOf(game) + 1 });

  const rows: CalloutRow[] = [
    {
      icon: 'flame-outline',
      title: t('results.callouts.hatTrick', { count: hatTricks.length }),
      lines: hatTricks.map(({ game, playerId, goalCount }) =>
        appendGameNumber(
          t('results.callouts.hatTrickEntry', { name: getName(playerId), count: goalCount }),
          game,
        ),
      ),
    },
    {
      icon: 'trending-up-outline',
      title: t('results.callouts.comeback', { count: comebacks.length }),
      lines: comebacks.map(({ game, teamName, deficit }) =>
        appendGameNumber(
          t('results.callouts.comebackEntry', { team: teamName, count: deficit }),
          game,
        ),
      ),
    },
    {
      icon: 'flash-outline',
      title: t('results.callouts.winningGoal'),
      // With several games, each timeline marks its own winning goal.
      lines: (isSingleGame ? winningGoals : []).map(({ playerId, minute }) =>
        t('results.callouts.winningGoalEntry', { name: getName(playerId), minute }),
      ),
    },
  ];
  const visibleRows = rows.filter(({ lines }) => lines.length > 0);
  if (visibleRows.length === 0) return null;
  return (
    <Rows testID="callouts">
      {visibleRows.map(({ icon, title, lines }) => (
        <Row key={icon} icon={icon} title={title} subtitle={lines.join('\n')} />
      ))}
    </Rows>
  );
}
