export {
  assetsById,
  assetsIn,
  hasAssets,
  homeBounds,
  linesIn,
} from './lookups';
export { drawnAssets } from './drawnAssets';
export { drawnLines } from './drawnLines';
export { SEARCH_LIMIT, searchAssets } from './search';
export type * from './types';
