export type { LineAction, LineSpot, MapAddOn, Pin } from './addOns';
export { LocateButton } from './components/LocateButton';
export { floatingPill } from './components/MapFooter';
export { NetworkMap } from './components/NetworkMap';
export { useMyLocation } from './hooks/useMyLocation';
export { lengthText } from './lineText';
export { MapScreen } from './screens/MapScreen';
export { selectionHistory } from './selectionHistory';
