export { LastDayNotice } from './components/LastDayNotice';
export { SignInScreen } from './screens/SignInScreen';
