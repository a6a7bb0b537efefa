import {
  findPlayer,
  previewMatchdayEdit,
  shouldAnnounceEdit,
  type SpotMoveKind,
} from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { getChangedDetails, getStartsAt, type MatchdayForm } from './form-values';

/** What saving `form` would do to `matchday`. */
export function getEditPreview(matchday: Matchday, form: MatchdayForm, now: Date) {
  const changes = getStartsAt(form.values, matchday.timeZone)
    ? getChangedDetails(form.values, form.initialValues, matchday.timeZone)
    : {};
  const moves = previewMatchdayEdit(matchday, changes, now);
  const getNames = (kind: SpotMoveKind) =>
    moves
      .filter((move) => move.kind === kind)
      .flatMap((move) => findPlayer(matchday, move.membershipId)?.displayName ?? []);

  return {
    hasChanges: Object.keys(changes).length > 0,
    isAnnounced: shouldAnnounceEdit(matchday, { ...matchday, ...changes }, now),
    promotedNames: getNames('promoted'),
    demotedNames: getNames('demoted'),
  };
}
