import { getCheckedInIds, getTeamPlayerIds, usesSquads } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout, Row, Rows, Toggle } from '../../components/ui';
import { getSelectedPlayerIds, type Selection } from '../draft';
import type { TeamDraft } from '../useTeamDraft';
import { AttendanceSheet, SquadSheet } from './SelectionSheets';

/** Chooses the players, and for a tournament the squads, that the teams are built from. */
export function SelectionCard({ matchday, draft }: { matchday: Matchday; draft: TeamDraft }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'attendance' | 'squads'>();
  const { selection, teams } = draft;
  const total = matchday.confirmed.length;
  const selectedIds = getSelectedPlayerIds(matchday, selection);
  const assignedIds = teams.flatMap(getTeamPlayerIds);
  const playingCount = (draft.refusal ? selectedIds : assignedIds).length;
  const unassignedNames = matchday.players
    .filter(({ membershipId: id }) => selectedIds.includes(id) && !assignedIds.includes(id))
    .map(({ displayName }) => displayName);

  const sheetProps = {
    matchday,
    selection,
    onClose: () => setOpenSheet(undefined),
    onApply(changes: Partial<Selection>) {
      setOpenSheet(undefined);
      draft.rebuildDraft(changes);
    },
  };

  if (total === 0 && !usesSquads(matchday)) return null;
  return (
    <>
      <Rows>
        {usesSquads(matchday) && (
          <Row
            icon="trophy-outline"
            title={t('teams.squads.title')}
            subtitle={teams.map(({ name }) => name).join(', ') || t('teams.squads.none')}
            onPress={() => setOpenSheet('squads')}
          />
        )}
        {total > 0 && (
          <Row
            icon="people-outline"
            title={t('teams.attendance.title')}
            subtitle={t('teams.attendance.summary', { count: playingCount, total })}
            onPress={() => setOpenSheet('attendance')}
          />
        )}
        {matchday.checkInWindowMin !== null && (
          <View className="px-4 py-1.5">
            <Toggle
              label={t('teams.checkedInOnly')}
              hint={t('teams.checkedInCount', { count: getCheckedInIds(matchday).length, total })}
              value={selection.checkedInOnly}
              onChange={(checkedInOnly) => draft.rebuildDraft({ checkedInOnly })}
            />
          </View>
        )}
      </Rows>
      {unassignedNames.length > 0 && !draft.refusal && !draft.isStale && (
        <Callout text={t('teams.squads.leftOut', { players: unassignedNames.join(', ') })} />
      )}
      {openSheet === 'attendance' && <AttendanceSheet {...sheetProps} />}
      {openSheet === 'squads' && <SquadSheet {...sheetProps} />}
    </>
  );
}
