export { NetworkMap } from './components/NetworkMap';
export { useIsolationSave } from './hooks/useIsolationSave';
export { lengthText } from './lineText';
export { MapScreen } from './screens/MapScreen';
export { selectionHistory } from './selectionHistory';
