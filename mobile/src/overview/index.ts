export { GroupListScreen } from './components/GroupListScreen';
export { MatchdaysTab } from './components/MatchdaysTab';
export { restoreCurrentGroup } from './current-group';
