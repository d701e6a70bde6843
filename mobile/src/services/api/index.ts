export type { FailureKind } from './failure';
export type { ServerApi } from './serverApi';
