/** One plan limit and how much of it is used. `limit` is null on Pro. */
export type Usage = { used: number; limit: number | null };

/** A group above its limit after Pro has lapsed keeps what it has, so adding 0 always fits. */
export const hasCapacity = ({ used, limit }: Usage, additionalCount = 1) =>
  limit === null || additionalCount === 0 || used + additionalCount <= limit;
