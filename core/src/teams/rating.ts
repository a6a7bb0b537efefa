import type { PlayerRating } from '../wire';

/** How many of a player's latest attended matchdays count toward the rating. */
export const ratedMatchdayCount = 5;

export const defaultSkill = 5;

/** `contributions` holds goals + assists for each attended matchday, newest first. */
export function calculateRating(skill: number, contributions: readonly number[]) {
  const recent = contributions.slice(0, ratedMatchdayCount);
  if (recent.length === 0) return skill;
  return skill + (0.5 * recent.reduce((sum, count) => sum + count, 0)) / recent.length;
}

/** A player who joined after `ratings` was fetched has `defaultSkill`. */
export function getRating(ratings: readonly PlayerRating[], membershipId: string) {
  return ratings.find((entry) => entry.membershipId === membershipId)?.rating ?? defaultSkill;
}

/** The sum of the players' ratings, rounded to two decimals. */
export function getTeamStrength(
  ratings: readonly PlayerRating[],
  membershipIds: readonly string[],
) {
  const total = membershipIds.reduce((sum, id) => sum + getRating(ratings, id), 0);
  return Math.round(total * 100) / 100;
}
