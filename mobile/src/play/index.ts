export { GamesScreen } from './components/GamesScreen';
export { LiveScreen } from './components/LiveScreen';
export { useMatchdayControls } from './controls';
