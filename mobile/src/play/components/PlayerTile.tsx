import type { TeamColor } from '@fullside/core';
import type { MatchEvent, Player } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, statIcons, Text, Touchable, type IconName } from '../../components/ui';
import { colors } from '../../theme';
import { eventIcons } from '../format';

const highlightClasses = {
  accent: 'border-accent bg-accent-soft',
  good: 'border-good bg-good-soft',
  bad: 'border-bad bg-bad-soft',
};

export type TileAction = {
  label: string;
  /** Marks a tap that records something other than a goal. */
  highlight?: { tint: keyof typeof highlightClasses; icon: IconName };
  onPress: () => void;
};

type PlayerTileProps = {
  player: Player;
  color: TeamColor;
  events: MatchEvent[];
  action?: TileAction;
};

function countPlayerStats(events: MatchEvent[], membershipId: string) {
  const ownEvents = events.filter(({ playerId }) => playerId === membershipId);
  const stats = [
    {
      name: 'goals',
      icon: eventIcons.goal,
      count: ownEvents.filter(({ type }) => type === 'goal').length,
    },
    {
      name: 'assists',
      icon: statIcons.assists,
      count: events.filter(({ assistId }) => assistId === membershipId).length,
    },
    {
      name: 'tackles',
      icon: eventIcons.tackle,
      count: ownEvents.filter(({ type }) => type === 'tackle').length,
    },
  ] as const;
  return stats.filter(({ count }) => count > 0);
}

export function PlayerTile({ player, color, events, action }: PlayerTileProps) {
  const { t } = useTranslation();
  const stats = countPlayerStats(events, player.membershipId);
  const highlight = action?.highlight;
  const fill = highlight ? highlightClasses[highlight.tint] : 'border-line bg-row';
  const frame = 'flex-row items-center gap-2 rounded-button border px-2 py-[3px]';

  const content = (
    <>
      <View className="h-6 w-1 rounded-full" style={{ backgroundColor: colors.bib[color] }} />
      <View className="min-h-10 flex-1 justify-center">
        <Text variant="small" weight="semibold" numberOfLines={stats.length > 0 ? 1 : 2}>
          {player.displayName}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {stats.map(({ name, icon, count }) => (
            <View
              key={name}
              accessible
              role="img"
              aria-label={t(`count.${name}`, { count })}
              className="flex-row items-center gap-0.5"
            >
              <Icon name={icon} size={12} color={name === 'goals' ? 'accent' : 'muted'} />
              <Text variant="caption" weight="bold" color={name === 'goals' ? 'accent' : 'muted'}>
                {count}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {highlight && <Icon name={highlight.icon} size={18} color={highlight.tint} />}
    </>
  );

  if (!action) return <View className={`${frame} border-edge bg-card`}>{content}</View>;
  return (
    <Touchable aria-label={action.label} onPress={action.onPress} className={`${frame} ${fill}`}>
      {content}
    </Touchable>
  );
}
