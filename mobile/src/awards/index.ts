export { AwardsSection } from './components/AwardsSection';
export { useAwards } from './hooks';
