import type { PlayerStats } from '@fullside/core/wire';
import { i18n } from '../i18n';

export type StatKey = keyof PlayerStats;

export const formatRank = (rank: number) => i18n.t('rankings.rank', { count: rank, ordinal: true });

/** For example "2 wins · 1 goal". */
export const formatStats = (stats: PlayerStats, keys: readonly StatKey[]) =>
  keys.map((key) => i18n.t(`count.${key}`, { count: stats[key] })).join(' · ');
