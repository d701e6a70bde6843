import type { Dialect } from '../types';

export function historySchema(_dialect: Dialect): string[] {
  return [];
}
