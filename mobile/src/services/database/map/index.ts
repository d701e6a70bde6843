export {
  assetsById,
  assetsIn,
  hasAssets,
  homeBounds,
  linesIn,
  recordsById,
} from './lookups';
export { drawnAssets } from './drawnAssets';
export { drawnLines } from './drawnLines';
export * from './now';
export { SEARCH_LIMIT, searchAssets, searchNetwork } from './search';
export type { Found } from './search';
export type * from './types';
