export { FinancesTab } from './components/FinancesTab';
