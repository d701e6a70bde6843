export { ConnectionBanner } from './components/ConnectionBanner';
export { RejectionNotice } from './components/RejectionNotice';
export { StorageNotice } from './components/StorageNotice';
export { SyncQueueScreen } from './screens/SyncQueueScreen';
export { describeAction } from './itemViews';
