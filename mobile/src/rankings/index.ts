export { PlayerScreen } from './components/PlayerScreen';
export { RankingsTab } from './components/RankingsTab';
export { TopThree } from './components/TopThree';
