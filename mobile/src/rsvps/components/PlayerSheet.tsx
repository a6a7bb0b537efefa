import { findPlayerTeam } from '@fullside/core';
import type { Player } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/ui';
import {
  useAnswerItems,
  useCheckInItems,
  useNoShowItems,
  useRemoveItems,
  useTeamItems,
} from '../player-menu-items';
import type { MatchdayProps } from './matchday-props';

type PlayerSheetProps = MatchdayProps & {
  player: Player;
  onReplace: () => void;
  onClose: () => void;
};

/** What an admin can do for one player in the matchday's current state. */
export function PlayerSheet({ matchday, now, player, onReplace, onClose }: PlayerSheetProps) {
  const { t } = useTranslation();
  const answerItems = useAnswerItems(matchday, player);
  const checkInItems = useCheckInItems(matchday, player, now);
  const teamItems = useTeamItems(matchday, player);
  const noShowItems = useNoShowItems(matchday, player);
  const removeItems = useRemoveItems(matchday, player);
  const team = findPlayerTeam(matchday, player.membershipId);
  const answersForOther =
    answerItems.length > 0 && player.membershipId !== matchday.viewer.membershipId;
  return (
    <MenuSheet
      title={player.displayName}
      subtitle={answersForOther ? t('rsvps.player.answerHint') : team?.name}
      onClose={onClose}
      items={[
        ...checkInItems,
        ...answerItems,
        team && {
          title: t('rsvps.player.replace'),
          icon: 'swap-horizontal-outline',
          onPress: onReplace,
        },
        ...teamItems,
        ...noShowItems,
        ...removeItems,
      ]}
    />
  );
}
