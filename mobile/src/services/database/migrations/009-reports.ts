import type { Step } from './steps';

export const reportsSchema: readonly Step[] = [];
