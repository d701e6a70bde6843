import type { SqlDriver } from './types';

/** SQLite's words for SQLITE_CORRUPT and SQLITE_NOTADB. The phones' library passes on no code. */
const DAMAGE = /image is malformed|malformed database schema|is not a database/;

export function isDamage(error: unknown): boolean {
  return DAMAGE.test(String(error));
}

/** The same driver, which also tells when any statement meets a damaged page. */
export function watchForDamage(
  driver: SqlDriver,
  onDamage: () => void,
): SqlDriver {
  const inspect = (error: unknown): never => {
    if (isDamage(error)) {
      onDamage();
    }
    throw error;
  };
  return {
    query: <Row>(...args: Parameters<SqlDriver['query']>) =>
      driver.query<Row>(...args).catch(inspect),
    execute: statements => driver.execute(statements).catch(inspect),
    close: () => driver.close(),
  };
}
