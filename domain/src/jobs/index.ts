export type { Mark } from '../kinds/jobUpdate';
export * from './holds';
export * from './limits';
export { listRefusal, reverseOf } from './lists';
export * from './moves';
export { isShut } from './record';
export { jobRefusal } from './rules';
export { END_OF_TIME } from './summary';
export * from './view';
