export { isShortOfSpace } from './downloads';
export { useOfflineAreasQuery } from './queries';
export { ringOf } from './rectangles';
export {
  deleteOfflineArea,
  resumeOfflineArea,
  saveOfflineArea,
} from './thunks';
export { planArea } from './tileGrid';
export type { AreaPlan } from './tileGrid';
export type { Basemap, OfflineArea, TileSource } from './types';
export { useBasemap, useTileSource } from './useBasemap';
