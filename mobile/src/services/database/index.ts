export { isDamage, watchForDamage } from './damage';
export { NewerDatabaseError, openDatabase } from './openDatabase';
export { readShown } from './records';
export type { Shown, Unsent } from './records';
export { LIST, queryList } from './statements';
export type { LocalDatabase, SqlRunner } from './types';
