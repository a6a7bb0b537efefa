import type { Membership } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, Input } from '../../components/form';
import { Button } from '../../components/ui';
import type { TeamValues, TournamentForm } from '../form-values';

type TeamFieldProps = {
  form: TournamentForm;
  team: TeamValues;
  index: number;
  members: Membership[];
  onPickPlayers: () => void;
};

export function TeamField({ form, team, index, members, onPickPlayers }: TeamFieldProps) {
  const { t } = useTranslation();
  const number = index + 1;
  const playerNames = members
    .filter(({ id }) => team.membershipIds.includes(id))
    .map(({ displayName }) => displayName);
  const getError = (field: keyof TeamValues) =>
    form.submitCount > 0 ? form.getFieldMeta(`teams.${index}.${field}`).error : undefined;
  const nameError = getError('name');

  return (
    <Field
      label={t('tournaments.form.defaultTeamName', { number })}
      hint={playerNames.join(', ')}
      error={nameError ?? getError('membershipIds')}
    >
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Input
            label={t('tournaments.form.teamName', { number })}
            value={team.name}
            invalid={Boolean(nameError)}
            selectTextOnFocus
            autoCapitalize="words"
            returnKeyType="done"
            onChangeText={(name) => void form.setFieldValue(`teams.${index}.name`, name)}
          />
        </View>
        <Button
          compact
          variant={playerNames.length > 0 ? 'secondary' : 'action'}
          icon="person-add-outline"
          label={String(playerNames.length)}
          aria-label={t('tournaments.form.teamPlayers', { number, count: playerNames.length })}
          onPress={onPickPlayers}
        />
      </View>
    </Field>
  );
}
