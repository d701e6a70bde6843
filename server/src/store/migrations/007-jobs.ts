import type { Dialect } from '../types';

export function jobsSchema(_dialect: Dialect): string[] {
  return [];
}
