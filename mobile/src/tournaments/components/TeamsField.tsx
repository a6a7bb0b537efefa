import { getMinPlayerCount, limits } from '@fullside/core';
import type { Matchday, Membership } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ControlLabel, Stepper } from '../../components/ui';
import {
  resizeTeams,
  splitMembers,
  togglePlayer,
  type TeamValues,
  type TournamentForm,
} from '../form-values';
import { PlayerPicker } from './PlayerPicker';
import { TeamField } from './TeamField';

type TeamsFieldProps = { form: TournamentForm; members: Membership[]; matchday?: Matchday };

export function TeamsField({ form, members, matchday }: TeamsFieldProps) {
  const { t } = useTranslation();
  const [pickerTeamIndex, setPickerTeamIndex] = useState<number | null>(null);
  const { teams } = form.values;
  const setTeams = (next: TeamValues[]) => void form.setFieldValue('teams', next);

  const minPlayerCount = getMinPlayerCount(teams.length);
  const confirmedMembers = members.filter(({ id }) =>
    matchday?.confirmed.some(({ membershipId }) => membershipId === id),
  );
  const hasEnoughConfirmed = confirmedMembers.length >= minPlayerCount;
  const candidates = hasEnoughConfirmed ? confirmedMembers : members;

  return (
    <>
      <View className="flex-row items-center gap-3">
        <ControlLabel label={t('tournaments.form.teamCount')} />
        <Stepper
          label={t('tournaments.form.teamCount')}
          value={teams.length}
          range={limits.tournamentTeams}
          onChange={(teamCount) => setTeams(resizeTeams(teams, teamCount))}
        />
      </View>
      {candidates.length >= minPlayerCount && (
        <Button
          compact
          variant="secondary"
          icon="shuffle"
          label={t(
            hasEnoughConfirmed
              ? 'tournaments.form.splitConfirmed'
              : 'tournaments.form.splitMembers',
            { count: candidates.length },
          )}
          onPress={() => setTeams(splitMembers(teams, candidates))}
        />
      )}
      {teams.map((team, index) => (
        <TeamField
          key={index}
          form={form}
          team={team}
          index={index}
          members={members}
          onPickPlayers={() => setPickerTeamIndex(index)}
        />
      ))}
      {pickerTeamIndex !== null && (
        <PlayerPicker
          teams={teams}
          teamIndex={pickerTeamIndex}
          members={members}
          onToggle={(membershipId) => setTeams(togglePlayer(teams, pickerTeamIndex, membershipId))}
          onClose={() => setPickerTeamIndex(null)}
        />
      )}
    </>
  );
}
