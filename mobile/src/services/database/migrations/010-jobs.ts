import type { Step } from './steps';

export const jobsSchema: readonly Step[] = [];
