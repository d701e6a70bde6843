export { createEngine } from './createEngine';
export type { Engine } from './createEngine';
export { repairDatabase } from './repair';
export type { Repair } from './repair';
