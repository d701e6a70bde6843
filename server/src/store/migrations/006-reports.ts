import type { Dialect } from '../types';

export function reportsSchema(_dialect: Dialect): string[] {
  return [];
}
