export type { Mark } from '../kinds/jobUpdate';
export * from './limits';
export { listRefusal, reverseOf } from './lists';
export * from './moves';
export { isShut, isTurn, oppositeStatus } from './record';
export { jobRefusal, zonesRefusal } from './rules';
export { END_OF_TIME } from './summary';
export * from './view';
