import { findPlayer, getRating, getTeamPlayerIds, type DraftTeam } from '@fullside/core';
import type { Matchday, Player, PlayerRating } from '@fullside/core/wire';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { DraggableList } from '../../components/animated';
import { Bib, ErrorBoundary, MenuSheet, pagePadding } from '../../components/ui';
import type { PlayerMove } from '../draft';
import { createListItems, getDropMove, getListItemKey, type TeamListItem } from '../list-items';
import { DraftPlayerRow } from './DraftPlayerRow';
import { TeamHeader } from './TeamHeader';

type DraftListProps = {
  matchday: Matchday;
  ratings: PlayerRating[];
  teams: DraftTeam[];
  header: ReactElement;
  onMove: (move: PlayerMove) => void;
};

export function DraftList({ matchday, ratings, teams, header, onMove }: DraftListProps) {
  const { t } = useTranslation();
  const [selectedPlayer, setSelectedPlayer] = useState<Player>();

  function renderRow(item: TeamListItem, dragHandle?: ReactNode) {
    if (item.kind === 'header') {
      const corners = item.team.players.length > 0 ? 'rounded-t-card' : 'rounded-card';
      return (
        <View className="pt-3">
          <View className={`overflow-hidden ${corners}`}>
            <TeamHeader showsStrength team={item.team} />
          </View>
        </View>
      );
    }
    const player = findPlayer(matchday, item.membershipId);
    if (!player) return null;
    return (
      <DraftPlayerRow
        player={player}
        rating={getRating(ratings, item.membershipId)}
        isLast={item.isLast}
        dragHandle={dragHandle}
        onPress={() => setSelectedPlayer(player)}
      />
    );
  }

  const items = createListItems(teams);
  const listProps = {
    data: items,
    keyExtractor: getListItemKey,
    initialNumToRender: items.length,
    ListHeaderComponent: header,
    contentContainerStyle: { padding: pagePadding.padding },
  };

  function handleReorder({ from, to }: { from: number; to: number }) {
    const move = getDropMove(items, from, to);
    if (move) onMove(move);
  }

  return (
    <>
      {/* If the drag code can't load, players are still moved by tapping. */}
      <ErrorBoundary
        fallback={() => <FlatList {...listProps} renderItem={({ item }) => renderRow(item)} />}
      >
        <DraggableList {...listProps} renderRow={renderRow} onReorder={handleReorder} />
      </ErrorBoundary>
      {selectedPlayer && (
        <MenuSheet
          title={t('teams.movePlayer', { player: selectedPlayer.displayName })}
          onClose={() => setSelectedPlayer(undefined)}
          items={teams.map(
            (team, teamIndex) =>
              !getTeamPlayerIds(team).includes(selectedPlayer.membershipId) && {
                title: team.name,
                subtitle: t('count.players', { count: team.players.length }),
                leading: <Bib color={team.color} size={28} />,
                onPress: () => onMove({ membershipId: selectedPlayer.membershipId, teamIndex }),
              },
          )}
        />
      )}
    </>
  );
}
