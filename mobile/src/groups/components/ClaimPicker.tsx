import { searchable } from '@fullside/core';
import type { InvitePreview } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../api';
import { Input } from '../../components/form';
import { CheckRow, FormCard, Rows, Text } from '../../components/ui';
import { Avatar } from '../../photos';
import { FormIntro } from './FormIntro';

type ClaimablePlayer = InvitePreview['claimablePlayers'][number];
export type ClaimSelection = ClaimablePlayer | 'new' | null;

const maxVisiblePlayers = 30;

/** Sorts the players who share the most words with `ownName` first. */
function sortBySimilarity(players: ClaimablePlayer[], ownName: string) {
  const ownWords = searchable(ownName).split(' ');
  const countSharedWords = ({ displayName }: ClaimablePlayer) =>
    searchable(displayName)
      .split(' ')
      .filter((word) => ownWords.includes(word)).length;
  return [...players].sort((a, b) => countSharedWords(b) - countSharedWords(a));
}

type ClaimPickerProps = {
  players: ClaimablePlayer[];
  selection: ClaimSelection;
  onSelect: (selection: ClaimSelection) => void;
};

export function ClaimPicker({ players, selection, onSelect }: ClaimPickerProps) {
  const { t } = useTranslation();
  const ownName = useSession(({ session }) => session?.user.displayName ?? '');
  const [query, setQuery] = useState('');
  const matches = sortBySimilarity(players, ownName).filter(({ displayName }) =>
    searchable(displayName).includes(searchable(query)),
  );

  return (
    <FormCard>
      <FormIntro heading={t('groups.join.claimTitle')} body={t('groups.join.claimHint')} />
      {players.length > maxVisiblePlayers && (
        <Input
          label={t('groups.join.searchNames')}
          placeholder={t('groups.join.searchNames')}
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <Rows>
        <CheckRow
          role="radio"
          icon="person-add-outline"
          title={t('groups.join.newPlayer')}
          checked={selection === 'new'}
          onPress={() => onSelect('new')}
        />
        {matches.slice(0, maxVisiblePlayers).map((player) => (
          <CheckRow
            key={player.membershipId}
            role="radio"
            leading={<Avatar person={{ ...player, photoUrl: null }} />}
            title={player.displayName}
            checked={selection === player}
            onPress={() => onSelect(player)}
          />
        ))}
      </Rows>
      {matches.length > maxVisiblePlayers && (
        <Text variant="small" color="muted">
          {t('form.keepTyping', { count: matches.length - maxVisiblePlayers })}
        </Text>
      )}
    </FormCard>
  );
}
