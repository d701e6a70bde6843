export { AlertBell } from './components/AlertBell';
export { AlertNotice } from './components/AlertNotice';
export { AlertsScreen } from './screens/AlertsScreen';
