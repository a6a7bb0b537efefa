export { UpgradePrompt } from './components/UpgradePrompt';
export { PlanSection } from './components/PlanSection';
export { usePlan } from './hooks';
