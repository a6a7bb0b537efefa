import { CancelSheet } from '../../matchdays';
import { GuestSheet } from './GuestSheet';
import type { SectionProps, SheetState } from './matchday-props';
import { MatchdayMenu } from './MatchdayMenu';
import { PlayerSheet } from './PlayerSheet';
import { SubstituteSheet } from './SubstituteSheet';

type ActiveSheetProps = SectionProps & { now: Date; sheet: SheetState; onClose: () => void };

export function ActiveSheet({ sheet, matchday, now, onOpenSheet, onClose }: ActiveSheetProps) {
  switch (sheet.type) {
    case 'menu':
      return <MatchdayMenu matchday={matchday} onOpenSheet={onOpenSheet} onClose={onClose} />;
    case 'cancel':
      return <CancelSheet matchdayId={matchday.id} onClose={onClose} />;
    case 'guest':
      return <GuestSheet matchday={matchday} now={now} vacancy={sheet.vacancy} onClose={onClose} />;
    case 'player':
      return (
        <PlayerSheet
          matchday={matchday}
          now={now}
          player={sheet.player}
          onReplace={() =>
            onOpenSheet({ type: 'substitute', vacancy: { replacesId: sheet.player.membershipId } })
          }
          onClose={onClose}
        />
      );
    case 'substitute':
      return (
        <SubstituteSheet
          matchday={matchday}
          vacancy={sheet.vacancy}
          onAddGuest={() => onOpenSheet({ type: 'guest', vacancy: sheet.vacancy })}
          onClose={onClose}
        />
      );
  }
}
