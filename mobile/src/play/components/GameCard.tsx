import { findPlayer, getCreditedTeamId } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text, Touchable } from '../../components/ui';
import { i18n } from '../../i18n';
import { GameSummary } from './GameSummary';
import type { FixtureProps } from './props';

/** One line for each known scorer of `teamId`: "Ana ×2". */
function formatScorers({ matchday, fixture }: FixtureProps, teamId: string) {
  const names = fixture.events.flatMap((event) => {
    const player = findPlayer(matchday, event.playerId)?.displayName;
    if (!player || getCreditedTeamId(fixture, event) !== teamId) return [];
    return event.type === 'own_goal' ? i18n.t('play.games.ownGoalBy', { player }) : player;
  });
  return [...new Set(names)]
    .map((player) =>
      i18n.t('play.games.scorer', {
        player,
        count: names.filter((name) => name === player).length,
      }),
    )
    .join('\n');
}

export function GameCard({ onPress, ...props }: FixtureProps & { onPress?: () => void }) {
  const { t } = useTranslation();
  const { fixture } = props;
  const homeScorers = formatScorers(props, fixture.homeTeamId);
  const awayScorers = formatScorers(props, fixture.awayTeamId);
  const actionLabel = t(fixture.state === 'pending' ? 'play.games.enter' : 'play.games.edit');

  const card = (
    <Card flush testID="game-card">
      <GameSummary {...props} actionLabel={onPress && actionLabel} />
      {homeScorers || awayScorers ? (
        <View className="flex-row gap-3 border-t border-line px-4 py-3">
          <Text variant="caption" color="muted" className="flex-1">
            {homeScorers}
          </Text>
          <Text variant="caption" color="muted" className="flex-1 text-right">
            {awayScorers}
          </Text>
        </View>
      ) : null}
    </Card>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}
