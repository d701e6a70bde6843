export { AssetDetailPanel } from './components/AssetDetailPanel';
export { CommandRemarks } from './components/CommandRemarks';
export { CommandSheet } from './components/CommandSheet';
export { useOperation } from './hooks/useOperation';
export { AssetDetailScreen } from './screens/AssetDetailScreen';
