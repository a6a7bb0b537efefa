import { searchable } from '@fullside/core';
import type { Membership } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Input } from '../../components/form';
import { Button, CheckRow, Rows, Sheet, Text } from '../../components/ui';
import { Avatar } from '../../photos';
import type { TeamValues } from '../form-values';

const maxVisibleMembers = 40;

type PlayerPickerProps = {
  teams: TeamValues[];
  teamIndex: number;
  members: Membership[];
  onToggle: (membershipId: string) => void;
  onClose: () => void;
};

export function PlayerPicker({ teams, teamIndex, members, onToggle, onClose }: PlayerPickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const team = teams[teamIndex];
  if (!team) return null;

  const matches = members.filter(({ displayName }) =>
    searchable(displayName).includes(searchable(query)),
  );
  return (
    <Sheet
      title={team.name}
      subtitle={t('tournaments.playerCount', { count: team.membershipIds.length })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Input
        label={t('form.search')}
        placeholder={t('form.search')}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {matches.length === 0 ? (
        <Text color="muted">{t('form.noMatch', { query })}</Text>
      ) : (
        <Rows>
          {matches.slice(0, maxVisibleMembers).map((member) => {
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
          })}
        </Rows>
      )}
      {matches.length > maxVisibleMembers && (
        <Text variant="small" color="muted">
          {t('form.keepTyping', { count: matches.length - maxVisibleMembers })}
        </Text>
      )}
    </Sheet>
  );
}
