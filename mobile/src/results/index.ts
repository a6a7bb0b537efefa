export { CoverBackdrop } from './components/CoverBackdrop';
export { HistoryTab } from './components/HistoryTab';
export { NoResult } from './components/NoResult';
export { ResultScreen } from './components/ResultScreen';
export { Scrim } from './components/Scrim';
export {
  abbreviateLongName,
  formatAdvancingTeam,
  formatDayTotals,
  formatMatchdayDate,
  formatNames,
  formatScoreLine,
  formatStanding,
  formatStandingCell,
  hasLongTeamName,
  standingColumns,
} from './format';
