export { TeamsScreen } from './components/TeamsScreen';
export { useRatings } from './hooks';
