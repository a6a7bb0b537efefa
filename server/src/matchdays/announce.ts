import { shouldAnnounceEdit, formatKickoff, toMs } from '@fullside/core';
import type { MatchdaySheet } from '@fullside/core/wire';
import type { Change } from '../db';
import { notifyAbout } from '../notices';

export async function announceOpening(change: Change, sheet: MatchdaySheet) {
  // A game that is recorded afterwards needs no RSVPs.
  if (toMs(sheet.startsAt) < toMs(change.now)) return;
  const params = { spotLimit: sheet.spotLimit };
  await notifyAbout(change, sheet, { kind: 'matchday_opened', to: 'others', params });
}

export async function announceEdit(change: Change, before: MatchdaySheet, after: MatchdaySheet) {
  if (!shouldAnnounceEdit(before, after, change.now)) return;

  const hasChanged = (field: keyof MatchdaySheet) => before[field] !== after[field];
  const formatChange = (getValue: (sheet: MatchdaySheet) => string | number) =>
    getValue(before) === getValue(after)
      ? getValue(after)
      : `${getValue(before)} → ${getValue(after)}`;

  if (hasChanged('startsAt') || hasChanged('venue')) {
    const params = {
      kickoffChange: formatChange(({ startsAt, timeZone }) => formatKickoff(startsAt, timeZone)),
      venueChange: formatChange(({ venue }) => venue),
    };
    await notifyAbout(change, after, { kind: 'matchday_moved', to: 'others', params });
  }
  if (hasChanged('spotLimit') || hasChanged('teamCount') || hasChanged('matchLengthMin')) {
    const params = {
      spotLimitChange: formatChange(({ spotLimit }) => spotLimit),
      teamCountChange: formatChange(({ teamCount }) => teamCount),
      matchLengthChange: formatChange(({ matchLengthMin }) => matchLengthMin),
    };
    await notifyAbout(change, after, { kind: 'matchday_edited', to: 'others', params });
  }
}

export async function announceCancellation(change: Change, sheet: MatchdaySheet) {
  const reason = sheet.cancelReason;
  await notifyAbout(
    change,
    sheet,
    reason
      ? { kind: 'matchday_cancelled_with_reason', to: 'others', params: { reason } }
      : { kind: 'matchday_cancelled', to: 'others' },
  );
}
