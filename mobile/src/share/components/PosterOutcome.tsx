import { getOnlyGame, type ResultSummary } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { PosterScore } from './PosterScore';
import { PosterTable } from './PosterTable';
import { PosterText } from './PosterText';

type PosterOutcomeProps = { summary: ResultSummary; compact?: boolean };

/** The score of a single game, or the table of several. */
export function PosterOutcome({ summary, compact = false }: PosterOutcomeProps) {
  const { t } = useTranslation();
  const game = getOnlyGame(summary);
  if (game) return <PosterScore game={game} compact={compact} />;
  if (summary.games.length > 0) return <PosterTable summary={summary} compact={compact} />;
  return (
    <PosterText variant="title" centered>
      {t('results.fullTime')}
    </PosterText>
  );
}
