export { createEngine } from './engine';
export type { Engine } from './engine';
export { useAppDispatch, useAppSelector } from './hooks';
export { localApi, localQuery, tablesChanged } from './localApi';
export type { AppThunk } from './types';
export {
  readAsset,
  useAssetQuery,
  useStaffQuery,
  useZonesQuery,
} from './lookups';
export { useSubmit } from './useSubmit';
export type { Submitter } from './useSubmit';
export { useUser } from './useUser';
