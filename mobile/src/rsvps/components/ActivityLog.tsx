import { formatInZone, type SpotMoveKind } from '@fullside/core';
import type { Matchday, SpotLogEntry } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconTile,
  QueryState,
  Row,
  Rows,
  ShowMore,
  type IconName,
  type Tint,
} from '../../components/ui';
import { joinParts } from '../../lib';
import { useSpotLog } from '../hooks';

const icons: Record<SpotMoveKind, { name: IconName; tint: Tint }> = {
  in: { name: 'checkmark', tint: 'good' },
  waitlisted: { name: 'hourglass-outline', tint: 'accent' },
  out: { name: 'close', tint: 'muted' },
  promoted: { name: 'arrow-up', tint: 'good' },
  demoted: { name: 'arrow-down', tint: 'accent' },
  removed: { name: 'person-remove-outline', tint: 'muted' },
  checked_in: { name: 'location-outline', tint: 'good' },
  cant_come: { name: 'close-circle-outline', tint: 'bad' },
  no_show: { name: 'alert-circle-outline', tint: 'bad' },
};

function LogRow({ entry, timeZone }: { entry: SpotLogEntry; timeZone: string }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<IconTile {...icons[entry.kind]} />}
      title={t(`rsvps.log.${entry.kind}`, { name: entry.displayName })}
      subtitle={joinParts([
        // With seconds, since the last spots often go within one minute.
        formatInZone(entry.createdAt, timeZone, 'EEE d MMM, HH:mm:ss'),
        entry.actorName && t('rsvps.log.by', { name: entry.actorName }),
      ])}
    />
  );
}

export function ActivityLog({ matchday }: { matchday: Matchday }) {
  const { t } = useTranslation();
  const log = useSpotLog(matchday.id);
  return (
    <QueryState query={log}>
      {(entries) =>
        entries.length === 0 ? (
          <EmptyState
            icon="time-outline"
            title={t('rsvps.log.emptyTitle')}
            body={t('rsvps.log.emptyBody')}
          />
        ) : (
          <>
            <Rows testID="activity-log">
              {entries.map((entry) => (
                <LogRow key={entry.id} entry={entry} timeZone={matchday.timeZone} />
              ))}
            </Rows>
            <ShowMore query={log} />
          </>
        )
      }
    </QueryState>
  );
}
