export { updateUser } from './api';
export { SignInScreen } from './components/SignInScreen';
export { useNameForm } from './hooks';
