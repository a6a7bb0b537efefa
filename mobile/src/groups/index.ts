export { CurrencyField } from './components/CurrencyField';
export { GroupTab } from './components/GroupTab';
export { JoinScreen } from './components/JoinScreen';
export { NewGroupScreen } from './components/NewGroupScreen';
export { PendingClaims } from './components/PendingClaims';
export { TimeZoneField } from './components/TimeZoneField';
export {
  useCacheGroup,
  useGroup,
  useGroups,
  useMembers,
  useRefetchGroup,
  useSaveGroup,
} from './hooks';
