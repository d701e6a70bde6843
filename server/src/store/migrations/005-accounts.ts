import type { Dialect } from '../types';

export function accountsSchema(_dialect: Dialect): string[] {
  return [];
}
