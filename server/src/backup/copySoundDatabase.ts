import Database from 'better-sqlite3';
import { describeFailure } from '../cli/output';

interface CopyOptions {
  readonly: boolean;
  /** The message for a source that fails the check. */
  explain(cause: string): string;
}

function faultIn(database: Database.Database): string | undefined {
  try {
    database
      .prepare('select version, head from "schemaVersion", counter')
      .get();
    const verdict = database.pragma('integrity_check(1)', { simple: true });
    return verdict === 'ok' ? undefined : String(verdict).split('\n').at(-1);
  } catch (error) {
    return describeFailure(error);
  }
}

/**
 * Checks every page of a WaterOps database, then copies one moment of it while
 * others write. Copying alone would pass over some damage.
 */
export function copySoundDatabase(
  source: string,
  target: string,
  { readonly, explain }: CopyOptions,
): void {
  const database = new Database(source, { readonly });
  try {
    const fault = faultIn(database);
    if (fault) {
      throw new Error(explain(fault));
    }
    database.prepare('vacuum into ?').run(target);
  } finally {
    database.close();
  }
}
