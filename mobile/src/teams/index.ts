export { TeamsScreen } from './components/TeamsScreen';
export { useRatings } from './hooks';
export { restoreDrafts } from './draft-store';
