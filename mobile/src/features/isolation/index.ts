export { IsolationScreen } from './screens/IsolationScreen';
