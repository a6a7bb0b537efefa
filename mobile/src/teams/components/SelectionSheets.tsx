import { getCheckedInIds, getConfirmedIds, limits } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CheckRow, Rows, Sheet } from '../../components/ui';
import { Avatar } from '../../photos';
import { getSelectedPlayerIds, getSelectedSquadIds, type Selection } from '../draft';

type SelectionSheetProps = {
  matchday: Matchday;
  selection: Selection;
  onApply: (changes: Partial<Selection>) => void;
  onClose: () => void;
};

const toggleId = (ids: string[], id: string) =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];

export function AttendanceSheet({ matchday, selection, onApply, onClose }: SelectionSheetProps) {
  const { t } = useTranslation();
  const [presentIds, setPresentIds] = useState(getSelectedPlayerIds(matchday, selection));
  const confirmedIds = getConfirmedIds(matchday);
  const checkedInIds = getCheckedInIds(matchday);
  const absentIds = confirmedIds.filter((id) => !presentIds.includes(id));

  return (
    <Sheet
      title={t('teams.attendance.title')}
      subtitle={t('teams.attendance.hint')}
      onClose={onClose}
      footer={
        <Button
          label={t('teams.attendance.apply', { count: confirmedIds.length - absentIds.length })}
          onPress={() => onApply({ absentIds, checkedInOnly: false })}
        />
      }
    >
      <Rows>
        {matchday.players
          .filter(({ membershipId }) => confirmedIds.includes(membershipId))
          .map((player) => (
            <CheckRow
              key={player.membershipId}
              title={player.displayName}
              subtitle={
                checkedInIds.includes(player.membershipId) ? t('teams.checkedIn') : undefined
              }
              leading={<Avatar person={player} />}
              checked={presentIds.includes(player.membershipId)}
              onPress={() => setPresentIds(toggleId(presentIds, player.membershipId))}
            />
          ))}
      </Rows>
    </Sheet>
  );
}

export function SquadSheet({ matchday, selection, onApply, onClose }: SelectionSheetProps) {
  const { t } = useTranslation();
  const [squadIds, setSquadIds] = useState(getSelectedSquadIds(matchday, selection));
  const confirmedIds = getConfirmedIds(matchday);

  return (
    <Sheet
      title={t('teams.squads.title')}
      subtitle={t('teams.squads.hint', { tournament: matchday.tournament?.name ?? '' })}
      onClose={onClose}
      footer={
        <Button
          label={t('teams.squads.apply')}
          disabled={squadIds.length < limits.teamCount.min}
          onPress={() => onApply({ squadIds })}
        />
      }
    >
      <Rows>
        {matchday.tournament?.squads.map(({ id, name, membershipIds }) => (
          <CheckRow
            key={id}
            title={name}
            subtitle={t('teams.squads.confirmed', {
              count: membershipIds.filter((membershipId) => confirmedIds.includes(membershipId))
                .length,
              total: membershipIds.length,
            })}
            checked={squadIds.includes(id)}
            disabled={!squadIds.includes(id) && squadIds.length >= limits.teamCount.max}
            onPress={() => setSquadIds(toggleId(squadIds, id))}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
