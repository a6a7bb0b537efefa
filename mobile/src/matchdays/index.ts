export { fetchSchedule } from './api';
export { CancelSheet } from './components/CancelSheet';
export { EditMatchdayScreen } from './components/EditMatchdayScreen';
export { MatchLengthField } from './components/fields';
export { KickoffFields } from './components/KickoffFields';
export { NewMatchdayScreen } from './components/NewMatchdayScreen';
export { SeriesRow } from './components/SeriesRow';
export { SizeFields } from './components/SizeFields';
export { VenueField } from './components/VenueField';
export { matchdaySchema, toFormValues, toNewMatchday } from './form-values';
export {
  useMatchdayDefaults,
  useOverdueMatchdayIds,
  useSchedule,
  type CachedSchedule,
} from './hooks';
