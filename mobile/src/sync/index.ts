export type { MatchdayAction } from './actions';
export { GroupListener } from './components/GroupListener';
export { NotSentScreen } from './components/NotSentScreen';
export { SyncProvider } from './components/SyncProvider';
export { SyncStrip } from './components/SyncStrip';
export { useIsOnline, watchConnection } from './connection';
export {
  useEnqueue,
  useClearAccount,
  useMatchday,
  useQueuedActions,
  type OptimisticMatchday,
} from './hooks';
export { createCacheSeeder } from './cache-seeder';
export { subscribeToSocketMessages } from './messages';
