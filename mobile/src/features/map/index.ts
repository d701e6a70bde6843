export type { LineAction, LineSpot, MapAddOn, Pin } from './addOns';
export { LocateButton } from './components/LocateButton';
export { NetworkMap } from './components/NetworkMap';
export { useIsolationSave } from './hooks/useIsolationSave';
export { useIsolationsOnMap } from './hooks/useIsolationsOnMap';
export { useMyLocation } from './hooks/useMyLocation';
export { lengthText } from './lineText';
export { MapScreen } from './screens/MapScreen';
export { selectionHistory } from './selectionHistory';
