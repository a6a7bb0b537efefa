export { ShareScreen } from './components/ShareScreen';
