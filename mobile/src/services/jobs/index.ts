export * from './queries';
export { jobTags, readBrokenHolds } from './records';
export type { BrokenHold, ShownJob } from './records';
export * from './sections';
