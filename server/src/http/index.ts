export { deleteOldReplies } from './idempotency';
export { pageOfRows } from './page';
export { deleteExpiredLimits, refundTry, spendTry } from './rate-limit';
export type { Routes } from './routes';
export { write } from './write';
export { requireAdmin } from './access';
export {
  groupItself,
  hashToken,
  identify,
  retireEarlierTokens,
  type Caller,
  type Member,
} from './identify';
