export { useAppDispatch, useAppSelector } from './hooks';
export { answerOnly, localApi, localQuery, tablesChanged } from './localApi';
export type { AppThunk } from './types';
export {
  readAsset,
  useAssetQuery,
  useStaffQuery,
  useZonesQuery,
} from './lookups';
export { useUser } from './useUser';
