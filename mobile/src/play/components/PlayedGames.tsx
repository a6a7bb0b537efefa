import type { Matchday } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { Rows, Section } from '../../components/ui';
import { GameSummary } from './GameSummary';

/** The finished games other than `excludedId`, newest first. */
export function PlayedGames({ matchday, excludedId }: { matchday: Matchday; excludedId?: string }) {
  const { t } = useTranslation();
  const fixtures = matchday.fixtures
    .filter(({ id, state }) => state === 'done' && id !== excludedId)
    .reverse();
  if (fixtures.length === 0) return null;
  return (
    <Section title={t('play.live.played')}>
      <Rows>
        {fixtures.map((fixture) => (
          <GameSummary key={fixture.id} matchday={matchday} fixture={fixture} />
        ))}
      </Rows>
    </Section>
  );
}
