export { AddPlayersScreen } from './components/AddPlayersScreen';
export { MembersScreen } from './components/MembersScreen';
export { InviteSheet } from './components/InviteSheet';
export { ClaimRequests } from './components/ClaimRequests';
