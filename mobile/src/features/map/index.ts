export { NetworkMap } from './components/NetworkMap';
export { MapScreen } from './screens/MapScreen';
export { selectionHistory } from './selectionHistory';
