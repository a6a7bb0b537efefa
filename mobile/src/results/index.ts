export { HistoryTab } from './components/HistoryTab';
export { ResultScreen } from './components/ResultScreen';
