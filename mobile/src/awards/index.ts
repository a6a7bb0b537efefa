export { AwardsSection } from './components/AwardsSection';
