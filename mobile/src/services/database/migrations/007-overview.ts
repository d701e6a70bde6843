import type { Step } from './steps';

export const overviewSchema: readonly Step[] = [];
