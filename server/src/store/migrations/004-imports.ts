import type { Dialect } from '../types';

export function importsSchema(_dialect: Dialect): string[] {
  return [];
}
