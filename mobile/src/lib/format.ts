import { formatInZone, type Instant } from '@fullside/core';

type OptionalText = string | false | null | undefined;

export const joinParts = (parts: OptionalText[], separator = ' · ') =>
  parts.filter(Boolean).join(separator);

/** "Tue 12 Jan 2027" */
export const formatFullDate = (instant: Instant, timeZone: string) =>
  formatInZone(instant, timeZone, 'EEE d MMM yyyy');

/** "+2", "0" or "−2" */
export const formatGoalDifference = (difference: number) =>
  difference > 0 ? `+${difference}` : String(difference).replace('-', '−');
