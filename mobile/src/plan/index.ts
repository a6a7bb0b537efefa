export { UpgradePrompt } from './components/UpgradePrompt';
export { PlanSection } from './components/PlanSection';
export { formatResetDate } from './components/UsageMeter';
export { usePlan } from './hooks';
