import { searchable } from '@fullside/core';
import type { Membership } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { SearchableRows } from '../../components/form';
import { Button, CheckRow, Sheet } from '../../components/ui';
import { Avatar } from '../../photos';
import type { TeamValues } from '../form-values';

type PlayerPickerProps = {
  teams: TeamValues[];
  teamIndex: number;
  members: Membership[];
  onToggle: (membershipId: string) => void;
  onClose: () => void;
};

export function PlayerPicker({ teams, teamIndex, members, onToggle, onClose }: PlayerPickerProps) {
  const { t } = useTranslation();
  const team = teams[teamIndex];
  if (!team) return null;

  const findMatches = (query: string) =>
    members.filter(({ displayName }) => searchable(displayName).includes(searchable(query)));
  const renderMember = (member: Membership) => {
    const otherTeam = teams.find(
      (other) => other !== team && other.membershipIds.includes(member.id),
    );
    return (
      <CheckRow
        key={member.id}
        leading={<Avatar person={member} />}
        title={member.displayName}
        subtitle={otherTeam && t('tournaments.form.inTeam', { name: otherTeam.name })}
        checked={team.membershipIds.includes(member.id)}
        onPress={() => onToggle(member.id)}
      />
    );
  };

  return (
    <Sheet
      title={team.name}
      subtitle={t('count.players', { count: team.membershipIds.length })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SearchableRows findMatches={findMatches} renderRow={renderMember} />
    </Sheet>
  );
}
