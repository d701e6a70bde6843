import type { Step } from './steps';

export const draftsSchema: readonly Step[] = [];
