export { AccountScreen } from './screens/AccountScreen';
