import { getSideIds, needsWinner, requireTeam } from '@fullside/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Bib, Button, MenuSheet, requestConfirmation } from '../../components/ui';
import { useEnqueue } from '../../sync';
import type { FixtureProps } from './props';

export function EndGameButton({ matchday, fixture }: FixtureProps) {
  const { t } = useTranslation();
  const enqueue = useEnqueue(matchday.id);
  const [isPickingWinner, setIsPickingWinner] = useState(false);
  const teams = getSideIds(fixture).map((teamId) => requireTeam(matchday, teamId));

  function finishFixture(winnerTeamId?: string) {
    enqueue({ type: 'finishFixture', fixtureId: fixture.id, body: { winnerTeamId } });
  }

  async function confirmEnd() {
    if (needsWinner(matchday, fixture)) return setIsPickingWinner(true);
    const confirmed = await requestConfirmation({
      title: t('play.live.endGameTitle', { home: fixture.homeScore, away: fixture.awayScore }),
      body: t('play.live.endGameBody'),
      confirmLabel: t('play.live.endGame'),
      cancelLabel: t('play.live.keepPlaying'),
    });
    if (confirmed) finishFixture();
  }

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="flag-outline"
        label={t('play.live.endGame')}
        onPress={() => void confirmEnd()}
      />
      {isPickingWinner && (
        <MenuSheet
          title={t('play.winner.title')}
          subtitle={t('play.winner.body')}
          onClose={() => setIsPickingWinner(false)}
          items={teams.map((team) => ({
            title: team.name,
            leading: <Bib color={team.color} size={28} />,
            onPress: () => finishFixture(team.id),
          }))}
        />
      )}
    </>
  );
}
