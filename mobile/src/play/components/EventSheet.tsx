import { getEligiblePlayerIds, type EventDetails } from '@fullside/core';
import type { Player } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, FormSheet, TextField, useForm } from '../../components/form';
import { Button, Chip, Segmented } from '../../components/ui';
import {
  eventSchema,
  getPlayerTeamId,
  toEventDetails,
  toEventValues,
  updateEventValues,
  type EventValues,
} from '../event-form';
import { getEventTypeOptions, getTeamOptions } from '../format';
import type { FixtureProps } from './props';

type PlayerPickerProps = {
  label: string;
  players: Player[];
  value: string | null;
  error?: string;
  onChange: (membershipId: string | null) => void;
};

/** Picks at most one player. A second tap clears the pick. */
function PlayerPicker({ label, players, value, error, onChange }: PlayerPickerProps) {
  return (
    <Field label={label} error={error}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {players.map(({ membershipId, displayName }) => (
          <Chip
            key={membershipId}
            label={displayName}
            selected={membershipId === value}
            onPress={() => onChange(membershipId === value ? null : membershipId)}
          />
        ))}
      </View>
    </Field>
  );
}

type EventSheetProps = FixtureProps & {
  event: EventDetails;
  onSave: (event: EventDetails) => void;
  onDelete?: () => void;
  onClose: () => void;
};

export function EventSheet({
  matchday,
  fixture,
  event,
  onSave,
  onDelete,
  onClose,
}: EventSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: toEventValues(fixture, event),
    schema: eventSchema,
    submit: (submitted) => Promise.resolve(onSave(toEventDetails(fixture, event.id, submitted))),
    onSaved: onClose,
  });
  const { values } = form;
  const eligibleIds = getEligiblePlayerIds(matchday, fixture, getPlayerTeamId(fixture, values));
  const players = matchday.players.filter(({ membershipId }) => eligibleIds.includes(membershipId));
  const teamLabel = t(values.type === 'tackle' ? 'play.event.team' : 'play.event.countsFor');

  function updateValues(changes: Partial<EventValues>) {
    void form.setValues(updateEventValues(fixture, values, changes));
  }

  function handleDelete() {
    onDelete?.();
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t(`play.eventTypes.${values.type}`)}
      submitLabel={t('common.done')}
      footer={
        onDelete && (
          <Button
            compact
            variant="danger"
            icon="trash-outline"
            label={t('play.event.delete')}
            onPress={handleDelete}
          />
        )
      }
      onClose={onClose}
    >
      <Segmented
        label={t('play.event.type')}
        options={getEventTypeOptions()}
        value={values.type}
        onChange={(type) => updateValues({ type })}
      />
      <Field label={teamLabel}>
        <Segmented
          label={teamLabel}
          options={getTeamOptions(matchday, fixture)}
          value={values.creditedTeamId}
          onChange={(creditedTeamId) => updateValues({ creditedTeamId })}
        />
      </Field>
      <PlayerPicker
        label={t(`play.event.player.${values.type}`)}
        players={players}
        value={values.playerId}
        error={form.submitCount > 0 ? form.errors.playerId : undefined}
        onChange={(playerId) => updateValues({ playerId })}
      />
      {values.type === 'goal' && (
        <PlayerPicker
          label={t('play.event.assist')}
          players={players.filter(({ membershipId }) => membershipId !== values.playerId)}
          value={values.assistId}
          onChange={(assistId) => updateValues({ assistId })}
        />
      )}
      <TextField
        form={form}
        name="minute"
        label={t('play.event.minute')}
        placeholder={t('play.event.optional')}
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
