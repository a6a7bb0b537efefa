export { MatchdayScreen } from './components/MatchdayScreen';
export { MatchdayCard } from './components/MatchdayCard';
