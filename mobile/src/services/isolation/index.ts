export * from './queries';
export type { Isolation, IsolationStage } from './records';
export * from './thunks';
