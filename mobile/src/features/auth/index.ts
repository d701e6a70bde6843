export { AccessNotice } from './components/AccessNotice';
export { DraftNotice } from './components/DraftNotice';
export { LastDayNotice } from './components/LastDayNotice';
export { PasswordScreen } from './screens/PasswordScreen';
export { SignInScreen } from './screens/SignInScreen';
