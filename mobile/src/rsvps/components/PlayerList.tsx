import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Rows, Section } from '../../components/ui';
import type { SectionProps } from './matchday-props';
import { PlayerRow } from './PlayerRow';

/** How many rows each list shows before "Show all". */
const initialRowCounts = { confirmed: 30, unassigned: 30, waitlist: 15, out: 8, unanswered: 8 };

type PlayerListProps = SectionProps & {
  kind: keyof typeof initialRowCounts;
  players: { membershipId: string }[];
  action?: ReactNode;
  /** The row shown for an empty list. Without it, an empty list renders nothing. */
  emptyRow?: ReactNode;
};

export function PlayerList(props: PlayerListProps) {
  const { matchday, onOpenSheet, kind, players, action, emptyRow } = props;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const total = players.length;
  if (total === 0 && !emptyRow) return null;

  const visiblePlayers = isExpanded ? players : players.slice(0, initialRowCounts[kind]);
  return (
    <Section
      title={t('rsvps.lists.heading', { title: t(`rsvps.lists.${kind}`), total })}
      action={action}
    >
      <Rows testID={`list-${kind}`}>
        {total === 0 && emptyRow}
        {visiblePlayers.map(({ membershipId }, index) => (
          <PlayerRow
            key={membershipId}
            matchday={matchday}
            membershipId={membershipId}
            position={index + 1}
            onOpenSheet={onOpenSheet}
          />
        ))}
        {visiblePlayers.length < total && (
          <Button
            compact
            variant="quiet"
            label={t('rsvps.lists.showAll', { total })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Rows>
    </Section>
  );
}
