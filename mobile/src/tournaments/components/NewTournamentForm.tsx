import { countByes, tournamentFormats } from '@fullside/core';
import type { Group, Matchday, Membership } from '@fullside/core/wire';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, SegmentedField, TextField, useForm } from '../../components/form';
import { Callout } from '../../components/ui';
import { i18n } from '../../i18n';
import { createTournament } from '../api';
import { resizeTeams, tournamentSchema, type TournamentValues } from '../form-values';
import { useCacheTournament } from '../hooks';
import { StartMatchdayField } from './StartMatchdayField';
import { TeamsField } from './TeamsField';

const defaultTeamCount = 4;

function getFormatHint({ format, teams: { length: teamCount } }: TournamentValues) {
  if (format === 'league')
    return i18n.t('tournaments.form.leagueHint', { count: (teamCount * (teamCount - 1)) / 2 });
  const hint = i18n.t('tournaments.form.knockoutHint', { count: teamCount - 1 });
  const byeCount = countByes(teamCount);
  return byeCount > 0 ? `${hint} ${i18n.t('tournaments.form.byes', { count: byeCount })}` : hint;
}

type NewTournamentFormProps = { group: Group; members: Membership[]; matchdays: Matchday[] };

export function NewTournamentForm({ group, members, matchdays }: NewTournamentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cacheTournament = useCacheTournament();
  // Saving again after a lost response must not create a second tournament.
  const [idempotencyKey] = useState(() => randomUUID());

  const initialValues: TournamentValues = {
    name: '',
    format: 'league',
    teams: resizeTeams([], defaultTeamCount),
    startMatchday: matchdays[0] ? { matchdayId: matchdays[0].id } : null,
  };
  const form = useForm({
    initialValues,
    schema: tournamentSchema,
    submit: ({ startMatchday, ...values }) =>
      createTournament(group.id, { ...values, ...startMatchday }, idempotencyKey),
    onSaved: (tournament) => {
      cacheTournament(tournament);
      navigation.dispatch(StackActions.replace('Tournament', { tournamentId: tournament.id }));
    },
  });
  const matchday = matchdays.find(({ id }) => id === form.values.startMatchday?.matchdayId);

  return (
    <FormScreen
      form={form}
      title={t('tournaments.new')}
      subtitle={group.name}
      submitLabel={t('tournaments.form.submit')}
      footer={
        form.submitCount > 0 &&
        !form.isValid && (
          <Callout tint="bad" icon="alert-circle-outline" text={t('tournaments.form.invalid')} />
        )
      }
    >
      <TextField
        form={form}
        name="name"
        label={t('tournaments.form.name')}
        placeholder={t('tournaments.form.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SegmentedField
        form={form}
        name="format"
        label={t('tournaments.form.format')}
        hint={getFormatHint(form.values)}
        options={tournamentFormats.map((value) => ({
          value,
          label: t(`tournaments.formats.${value}`),
        }))}
      />
      <StartMatchdayField form={form} group={group} matchday={matchday} />
      <TeamsField form={form} members={members} matchday={matchday} />
    </FormScreen>
  );
}
