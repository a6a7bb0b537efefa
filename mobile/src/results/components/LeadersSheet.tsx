import type { MatchdayStat, StatLeader } from '@fullside/core';
import type { Matchday, Player } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Sheet, Text } from '../../components/ui';
import { Avatar } from '../../photos';
import { useProfileHandler } from '../hooks';

type LeadersSheetProps = {
  matchday: Matchday;
  stat: MatchdayStat;
  leaders: StatLeader[];
  onClose: () => void;
};

/** The full ranking for one stat. */
export function LeadersSheet({ matchday, stat, leaders, onClose }: LeadersSheetProps) {
  const { t } = useTranslation();
  const getProfileHandler = useProfileHandler(matchday.groupId);

  function getPressHandler(player: Player) {
    const openProfile = getProfileHandler(player);
    if (!openProfile) return undefined;
    return () => {
      onClose();
      openProfile();
    };
  }

  return (
    <Sheet tone="dark" title={t(`results.leaders.${stat}`)} onClose={onClose}>
      <Rows>
        {leaders.map(({ player, rank, count }) => (
          <Row
            key={player.membershipId}
            leading={
              <>
                <Text variant="small" weight="bold" color="muted" className="min-w-5 text-center">
                  {rank}
                </Text>
                <Avatar person={player} />
              </>
            }
            title={player.displayName}
            trailing={
              <Text variant="heading" color="accent">
                {count}
              </Text>
            }
            highlighted={player.membershipId === matchday.viewer.membershipId}
            onPress={getPressHandler(player)}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
