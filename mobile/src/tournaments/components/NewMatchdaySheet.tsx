import { limits } from '@fullside/core';
import type { MatchdayDefaults, TournamentMatchdayBody } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { FormSheet, useForm } from '../../components/form';
import {
  KickoffFields,
  matchdaySchema,
  MatchLengthField,
  SizeFields,
  toFormValues,
  toNewMatchday,
  VenueField,
} from '../../matchdays';
import type { TeamValues } from '../form-values';

export type MatchdayPickerProps = {
  groupId: string;
  timeZone: string;
  teams: TeamValues[];
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSelect: (body: TournamentMatchdayBody) => Promise<unknown>;
  onClose: () => void;
};

/** A spot for every player of the largest teams that can share one matchday. */
function suggestSize(teams: TeamValues[], defaultSpotLimit: number) {
  const teamSizes = teams
    .map(({ membershipIds }) => membershipIds.length)
    .sort((a, b) => b - a)
    .slice(0, limits.teamCount.max);
  const playerCount = teamSizes.reduce((sum, size) => sum + size, 0);
  return {
    teamCount: teamSizes.length,
    spotLimit: Math.min(Math.max(playerCount, defaultSpotLimit), limits.spotLimit.max),
  };
}

export function NewMatchdaySheet(props: MatchdayPickerProps & { defaults: MatchdayDefaults }) {
  const { groupId, timeZone, teams, defaults, onSelect, onClose } = props;
  const { t } = useTranslation();
  const form = useForm({
    initialValues: toFormValues(
      { ...defaults, ...suggestSize(teams, defaults.spotLimit) },
      timeZone,
    ),
    schema: matchdaySchema,
    submit: (values) => onSelect({ newMatchday: toNewMatchday(values, timeZone) }),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('tournaments.picker.newMatchday')}
      submitLabel={t('tournaments.picker.submit')}
      onClose={onClose}
    >
      <KickoffFields form={form} timeZone={timeZone} />
      <VenueField form={form} groupId={groupId} />
      <SizeFields form={form} />
      <MatchLengthField form={form} />
    </FormSheet>
  );
}
