import type { Matchday } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../../components/ui';
import { joinParts } from '../../lib';
import { useMatchdayControls } from '../controls';
import { describeMatchup, formatFixtureStatus } from '../format';
import { useNextGame } from '../useNextGame';
import { EventFeed } from './EventFeed';
import { Lineups } from './Lineups';
import { LiveFrame } from './LiveFrame';
import { MatchupButton } from './MatchupButton';
import { PlayedGames } from './PlayedGames';
import { Scoreboard, ScoreboardCaption } from './Scoreboard';

type ControlsProps = ReturnType<typeof useNextGame> & { matchday: Matchday };

function AdminControls({ matchday, nextFixture, selectSides, startNextGame }: ControlsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { finishMatchday } = useMatchdayControls(matchday.id, { replace: true });

  if (!nextFixture) {
    return (
      <>
        <Button
          variant="gold"
          icon="flag-outline"
          label={t('play.finish.action')}
          onPress={finishMatchday}
        />
        <MatchupButton
          compact
          variant="secondary"
          label={t('play.live.nextGame')}
          matchday={matchday}
          onSelect={selectSides}
        />
      </>
    );
  }
  return (
    <>
      <Button
        variant="gold"
        icon="play-outline"
        label={t('play.live.kickOff')}
        onPress={startNextGame}
      />
      {matchday.fixtures.some(({ state }) => state === 'done') ? (
        <Button
          compact
          variant="secondary"
          label={t('play.finish.action')}
          onPress={finishMatchday}
        />
      ) : (
        <Button
          compact
          variant="secondary"
          label={t('play.live.alreadyPlayed')}
          onPress={() => navigation.navigate('Games', { matchdayId: matchday.id })}
        />
      )}
    </>
  );
}

/** A live matchday while no game is on: the last result, and who plays next. */
export function BetweenGames({ matchday }: { matchday: Matchday }) {
  const { t } = useTranslation();
  const nextGame = useNextGame(matchday);
  const { nextFixture, selectSides } = nextGame;
  const isAdmin = matchday.viewer.role === 'admin';
  const lastFixture = matchday.fixtures.filter(({ state }) => state === 'done').at(-1);

  const changeButton = isAdmin && matchday.teams.length > 2 && (
    <MatchupButton
      compact
      variant="quiet"
      label={t('play.live.change')}
      matchday={matchday}
      onSelect={selectSides}
    />
  );
  const nextCaption = [
    t('play.live.matchLength', { count: matchday.matchLengthMin }),
    isAdmin
      ? nextFixture && describeMatchup(matchday, nextFixture)
      : t('play.live.waitingForKickoff'),
  ];

  return (
    <LiveFrame
      matchday={matchday}
      footer={isAdmin && <AdminControls matchday={matchday} {...nextGame} />}
    >
      {lastFixture && (
        <Scoreboard matchday={matchday} fixture={lastFixture}>
          <ScoreboardCaption text={formatFixtureStatus(matchday, lastFixture)} />
        </Scoreboard>
      )}
      {nextFixture && (
        <Section
          title={t(lastFixture ? 'play.live.nextGame' : 'play.live.firstGame')}
          action={changeButton}
        >
          <Scoreboard matchday={matchday} fixture={nextFixture}>
            <ScoreboardCaption text={joinParts(nextCaption)} />
          </Scoreboard>
          <Lineups matchday={matchday} fixture={nextFixture} />
        </Section>
      )}
      {!nextFixture && lastFixture && lastFixture.events.length > 0 && (
        <EventFeed matchday={matchday} fixture={lastFixture} />
      )}
      <PlayedGames matchday={matchday} excludedId={lastFixture?.id} />
    </LiveFrame>
  );
}
