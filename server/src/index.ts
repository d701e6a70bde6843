export { hashPassword } from './accounts/passwords';
export { signOutEverywhere, startSignIn } from './accounts/signIns';
export { addUser, changeUser } from './accounts/users';
export { addZone } from './accounts/zones';
export { applyBatch, systemActor } from './outbox/applyBatches';
export { markAsRestored } from './store/counter';
export { openStore } from './store/openStore';
export { readRecords } from './store/records';
export type { Store, StoreLocation } from './store/types';
