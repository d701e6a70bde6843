export { OfflineMapsScreen } from './screens/OfflineMapsScreen';
