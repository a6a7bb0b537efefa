// Evaluated eagerly, so that stored drafts are hydrated before the screen opens.
import './draft-store';

export { TeamsScreen } from './components/TeamsScreen';
export { useRatings } from './hooks';
