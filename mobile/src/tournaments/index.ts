export { NewTournamentScreen } from './components/NewTournamentScreen';
export { TournamentScreen } from './components/TournamentScreen';
export { TournamentsTab } from './components/TournamentsTab';
