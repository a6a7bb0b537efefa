import { findPlayer, getLineupIds, getSideIds, requireTeam } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, NameText, statIcons, Text, Touchable } from '../../components/ui';
import { eventIcons, formatEvent } from '../format';
import type { Recorder } from '../useRecorder';
import { PlayerTile, type TileAction } from './PlayerTile';
import type { FixtureProps } from './props';

type LineupsProps = FixtureProps & { recorder?: Recorder };

function AssistPrompt({ scorerName = '' }: { scorerName?: string }) {
  const { t } = useTranslation();
  return (
    <View
      role="alert"
      className="flex-1 items-center justify-center gap-2 rounded-card bg-accent-soft p-3"
    >
      <Icon name="football-outline" size={36} color="accent" />
      <Text variant="title" color="accent">
        {t('play.live.assistTitle')}
      </Text>
      <View className="self-stretch">
        <Text variant="small" className="text-center">
          {t('play.live.assistHint')}
        </Text>
        <NameText name={scorerName} variant="small" weight="bold" className="text-center" />
      </View>
    </View>
  );
}

function Lineup({ matchday, fixture, recorder, teamId }: LineupsProps & { teamId: string }) {
  const { t } = useTranslation();
  const team = requireTeam(matchday, teamId);
  const lineupIds = getLineupIds(fixture, teamId);

  function getTileAction(playerId: string, displayName: string): TileAction | undefined {
    if (!recorder || recorder.promptedGoal?.playerId === playerId) return undefined;
    if (recorder.promptedGoal) {
      return {
        label: t('play.assistBy', { player: displayName }),
        highlight: { tint: 'accent', icon: statIcons.assists },
        onPress: () => recorder.answerAssistPrompt(playerId),
      };
    }
    const type = recorder.eventType;
    const tint = type === 'tackle' ? 'good' : 'bad';
    return {
      label: formatEvent(matchday, { type, teamId, playerId }),
      highlight: type === 'goal' ? undefined : { tint, icon: eventIcons[type] },
      onPress: () => recorder.recordEvent(teamId, playerId),
    };
  }

  return (
    <>
      {matchday.players
        .filter(({ membershipId }) => lineupIds.includes(membershipId))
        .map((player) => (
          <PlayerTile
            key={player.membershipId}
            player={player}
            color={team.color}
            events={fixture.events}
            action={getTileAction(player.membershipId, player.displayName)}
          />
        ))}
      {recorder && (
        <Touchable
          aria-label={t('play.live.recordUnknown', { team: team.name })}
          disabled={recorder.eventType !== 'goal' || recorder.promptedGoal !== undefined}
          onPress={() => recorder.recordEvent(teamId, null)}
          className="items-center justify-center rounded-button border border-dashed border-muted bg-page px-2"
        >
          <Text variant="caption" weight="semibold" color="muted" className="text-center">
            {t('play.unknownScorer')}
          </Text>
        </Touchable>
      )}
    </>
  );
}

/** Home on the left and away on the right. After a goal, the assist prompt covers the other side. */
export function Lineups(props: LineupsProps) {
  const goal = props.recorder?.promptedGoal;
  return (
    <View className="flex-row gap-2">
      {getSideIds(props.fixture).map((teamId) => (
        <View
          key={teamId}
          role="group"
          aria-label={requireTeam(props.matchday, teamId).name}
          className="flex-1 gap-1.5"
        >
          {goal && goal.teamId !== teamId ? (
            <AssistPrompt scorerName={findPlayer(props.matchday, goal.playerId)?.displayName} />
          ) : (
            <Lineup {...props} teamId={teamId} />
          )}
        </View>
      ))}
    </View>
  );
}
