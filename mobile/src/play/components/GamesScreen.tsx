import {
  applyPlay,
  createFixture,
  findPendingFixture,
  formatKickoff,
  hasLockedTeams,
  type Matchup,
} from '@fullside/core';
import type { Fixture, Matchday } from '@fullside/core/wire';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../api';
import { Button, Callout, QueryState, Screen, Text } from '../../components/ui';
import { useIsOnline, useMatchday } from '../../sync';
import { useMatchdayControls } from '../controls';
import { GameCard } from './GameCard';
import { InactiveState } from './InactiveState';
import { MatchupButton } from './MatchupButton';
import { ResultSheet } from './ResultSheet';

function GameList({ matchday }: { matchday: Matchday }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // A snapshot, so that the form saves only its own changes.
  const [editedFixture, setEditedFixture] = useState<Fixture>();
  const isAdmin = matchday.viewer.role === 'admin';

  function editNewGame(matchup: Matchup) {
    setEditedFixture(findPendingFixture(matchday, matchup) ?? createFixture(randomUUID(), matchup));
  }

  return (
    <View className="gap-3">
      {isAdmin && (
        <Text variant="small" color="muted">
          {t(matchday.state === 'finished' ? 'play.games.hintFinished' : 'play.games.hint')}
        </Text>
      )}
      {isAdmin && !isOnline && (
        <Callout icon="cloud-offline-outline" text={t('play.games.offline')} />
      )}
      {matchday.fixtures.map((fixture) => (
        <GameCard
          key={fixture.id}
          matchday={matchday}
          fixture={fixture}
          onPress={isAdmin ? () => setEditedFixture(fixture) : undefined}
        />
      ))}
      {isAdmin && (
        <MatchupButton
          variant="secondary"
          icon="add"
          label={t('play.games.add')}
          matchday={matchday}
          onSelect={editNewGame}
        />
      )}
      {editedFixture && (
        <ResultSheet
          matchday={matchday}
          fixture={editedFixture}
          onClose={() => setEditedFixture(undefined)}
        />
      )}
    </View>
  );
}

/** Where an admin enters or corrects results after the games were played. */
export function GamesScreen({ matchdayId }: { matchdayId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMatchday(matchdayId);
  const now = useNow();
  const { finishMatchday } = useMatchdayControls(matchdayId, { replace: true });
  const { data } = query;

  const footer =
    data?.state === 'finished' ? (
      <Button
        variant="gold"
        label={t('play.seeResult')}
        onPress={() => navigation.dispatch(StackActions.popTo('Result', { matchdayId }))}
      />
    ) : (
      data?.state === 'live' &&
      data.viewer.role === 'admin' && (
        <Button
          variant="gold"
          icon="flag-outline"
          label={t('play.finish.action')}
          onPress={finishMatchday}
        />
      )
    );

  function renderGames(matchday: Matchday) {
    if (!hasLockedTeams(matchday)) return <InactiveState matchday={matchday} />;
    // Before Start, this lists the games that saving the first result will create.
    return <GameList matchday={applyPlay(matchday, { type: 'start', body: {} }, now)} />;
  }

  return (
    <Screen
      title={t('play.games.title')}
      subtitle={data && formatKickoff(data.startsAt, data.timeZone)}
      footer={footer}
    >
      <QueryState query={query}>{renderGames}</QueryState>
    </Screen>
  );
}
