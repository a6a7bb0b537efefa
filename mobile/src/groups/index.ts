export { JoinScreen } from './components/JoinScreen';
export { NewGroupScreen } from './components/NewGroupScreen';
export { PendingClaims } from './components/PendingClaims';
export { GroupTab } from './components/GroupTab';
export { useGroup, useGroups, useMembers } from './hooks';
