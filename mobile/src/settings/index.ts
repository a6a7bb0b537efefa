export { RulesSheet } from './components/group-sheets';
export { SettingsScreen } from './components/SettingsScreen';
