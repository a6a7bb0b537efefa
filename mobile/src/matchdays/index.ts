export { EditMatchdayScreen } from './components/EditMatchdayScreen';
export { NewMatchdayScreen } from './components/NewMatchdayScreen';
export { CancelSheet } from './components/CancelSheet';
