import { formatKickoff, limits } from '@fullside/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorCallout, QueryState, Row, Rows, Sheet } from '../../components/ui';
import { useMatchdayDefaults } from '../../matchdays';
import { useLinkableMatchdays } from '../hooks';
import { NewMatchdaySheet, type MatchdayPickerProps } from './NewMatchdaySheet';

/** A sheet that selects an open matchday, or the details of a new one. */
export function MatchdayPicker(props: MatchdayPickerProps) {
  const { groupId, timeZone, onSelect, onClose } = props;
  const { t } = useTranslation();
  const matchdays = useLinkableMatchdays(groupId);
  const { data: defaults } = useMatchdayDefaults(groupId);
  const [isScheduling, setIsScheduling] = useState(false);
  const selection = useMutation({
    mutationFn: (matchdayId: string) => onSelect({ matchdayId }),
    onSuccess: onClose,
  });

  if (isScheduling && defaults) return <NewMatchdaySheet {...props} defaults={defaults} />;
  return (
    <Sheet
      title={t('tournaments.picker.title')}
      subtitle={t('tournaments.picker.hint', { count: limits.teamCount.max })}
      onClose={onClose}
    >
      <ErrorCallout error={selection.error} />
      <QueryState query={matchdays}>
        {(options) => (
          <Rows>
            {options.map(({ id, startsAt, venue, confirmed, spotLimit }) => (
              <Row
                key={id}
                icon="calendar-outline"
                title={formatKickoff(startsAt, timeZone)}
                subtitle={t('tournaments.picker.option', {
                  venue,
                  confirmed: confirmed.length,
                  spots: spotLimit,
                })}
                disabled={selection.isPending}
                onPress={() => selection.mutate(id)}
              />
            ))}
            <Row
              icon="add"
              title={t('tournaments.picker.newMatchday')}
              disabled={!defaults}
              onPress={() => setIsScheduling(true)}
            />
          </Rows>
        )}
      </QueryState>
    </Sheet>
  );
}
