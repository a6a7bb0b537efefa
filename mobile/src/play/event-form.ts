import {
  getCreditedTeamId,
  getOpponentId,
  limits,
  normalizeLine,
  type EventDetails,
  type EventType,
  type FixtureSides,
} from '@fullside/core';
import { object, string } from 'yup';
import { i18n } from '../i18n';

export type EventValues = {
  type: EventType;
  /** The team that the event is good for: an own goal's player is on the other one. */
  creditedTeamId: string;
  playerId: string | null;
  assistId: string | null;
  minute: string;
};

/** Takes `12` and `12'`. Returns null for empty text, and NaN for anything else. */
function parseMinute(text = '') {
  const digits = normalizeLine(text).replace(/\s*['’′]$/, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export const eventSchema = object({
  playerId: string()
    .nullable()
    .when('type', {
      is: 'tackle',
      then: (schema) => schema.required(() => i18n.t('play.event.playerRequired')),
    }),
  minute: string().test(
    'minute',
    () => i18n.t('play.event.minuteInvalid', limits.eventMinute),
    (text) => (parseMinute(text) ?? 0) <= limits.eventMinute.max,
  ),
});

export const toEventValues = (sides: FixtureSides, event: EventDetails): EventValues => ({
  type: event.type,
  creditedTeamId: getCreditedTeamId(sides, event) ?? event.teamId,
  playerId: event.playerId,
  assistId: event.assistId,
  minute: String(event.minute ?? ''),
});

export const getPlayerTeamId = (sides: FixtureSides, { type, creditedTeamId }: EventValues) =>
  type === 'own_goal' ? getOpponentId(sides, creditedTeamId) : creditedTeamId;

export const toEventDetails = (
  sides: FixtureSides,
  id: string,
  values: EventValues,
): EventDetails => ({
  id,
  type: values.type,
  teamId: getPlayerTeamId(sides, values),
  playerId: values.playerId,
  assistId: values.assistId,
  minute: parseMinute(values.minute),
});

/** Applies `changes`, and clears the player or the assist that they rule out. */
export function updateEventValues(
  sides: FixtureSides,
  values: EventValues,
  changes: Partial<EventValues>,
): EventValues {
  const next = { ...values, ...changes };
  if (getPlayerTeamId(sides, next) !== getPlayerTeamId(sides, values))
    return { ...next, playerId: null, assistId: null };
  const isAssistValid = next.type === 'goal' && next.assistId !== next.playerId;
  return isAssistValid ? next : { ...next, assistId: null };
}
