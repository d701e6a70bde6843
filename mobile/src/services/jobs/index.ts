export * from './queries';
export type { ShownJob } from './records';
export * from './sections';
