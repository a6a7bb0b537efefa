export { CancelSheet } from './components/CancelSheet';
export { EditMatchdayScreen } from './components/EditMatchdayScreen';
export { NewMatchdayScreen } from './components/NewMatchdayScreen';
export { SeriesRow } from './components/SeriesRow';
export { matchdaySchema, toFormValues, toNewMatchday } from './form-values';
export {
  useMatchdayDefaults,
  useOverdueMatchdayIds,
  useSchedule,
  type CachedSchedule,
} from './hooks';
