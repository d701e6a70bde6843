export { hitsAt } from './hits';
export { lineClasses, networkLayers } from './layers';
export { MapCanvas } from './MapCanvas';
export { markerImageOf, markerImages } from './markerImages';
export type { MarkerImage } from './markerImages';
export * from './shapes';
export type * from './types';
export { closerOn, nextWindow, withinZoomLimit, zooms } from './viewport';
