import type { Cell } from '@waterops/domain';
import { formatVersion, transact } from './openDatabase';
import { placeholders } from './statements';
import type { SqlRunner } from './types';

type Row = Record<string, Cell> & { rowid: number };
/** Null if the read met damage. */
type ReadAfter = (rowid: number, limit: number) => Promise<Row[] | null>;

interface Definition {
  type: string;
  name: string;
  sql: string;
}

const CHARACTERS_PER_READ = 500_000;
const LAST_ROWID = 2 ** 40;

/** The app could not start with garbled text in one of these. */
const jsonColumns: Record<string, string | undefined> = {
  meta: 'value',
  outbox: 'payload',
  keptItems: 'payload',
};

function isSound(table: string, row: Row): boolean {
  const column = jsonColumns[table];
  try {
    return !column || JSON.parse(String(row[column])) !== undefined;
  } catch {
    return false;
  }
}

/** The rowid at which a stretch of damage ends: it leaps past it, and then narrows back. */
async function endOfDamage(read: ReadAfter, from: number): Promise<number> {
  let [bad, good] = [from, from + 1];
  while (!(await read(good, 1))) {
    if (good >= LAST_ROWID) {
      return LAST_ROWID;
    }
    [bad, good] = [good, good + 2 * (good - bad)];
  }
  while (good - bad > 1) {
    const middle = Math.floor((bad + good) / 2);
    [bad, good] = (await read(middle, 1)) ? [bad, middle] : [middle, good];
  }
  return good;
}

/** True if every row could be read. */
async function copyTable(
  damaged: SqlRunner,
  fresh: SqlRunner,
  table: string,
): Promise<boolean> {
  // With `>`, SQLite would go by way of the row before, whose page may be the damaged one.
  const read: ReadAfter = (rowid, limit) =>
    damaged
      .query<Row>(
        `SELECT rowid AS rowid, * FROM ${table}
          WHERE rowid >= ? ORDER BY rowid LIMIT ?`,
        [rowid + 1, limit],
      )
      .catch(() => null);
  // History that a sync brought late has rowids of 0 and below.
  const lowest = await read(-LAST_ROWID, 1);
  let after = Math.min(lowest?.[0]?.rowid ?? 1, 1) - 1;
  let [limit, isWhole] = [1, lowest !== null];
  while (after < LAST_ROWID) {
    const rows = await read(after, limit);
    const last = rows?.at(-1);
    if (rows && !last) {
      break;
    }
    if (rows && last && last.rowid > after) {
      const sound = rows.filter(row => isSound(table, row));
      await fresh.execute(
        sound.map(row => ({
          sql: `INSERT OR IGNORE INTO ${table} (${Object.keys(row)})
            VALUES ${placeholders(Object.keys(row).length)}`,
          params: Object.values(row),
        })),
      );
      isWhole &&= sound.length === rows.length;
      after = last.rowid;
      // One row may be a whole photo.
      const rowSize = JSON.stringify(rows).length / rows.length;
      limit = Math.min(2 * limit, Math.ceil(CHARACTERS_PER_READ / rowSize));
    } else if (limit > 1) {
      limit = 1;
    } else {
      isWhole = false;
      after = await endOfDamage(read, after);
    }
  }
  return isWhole;
}

/**
 * Copies the schema and every row that can still be read into an empty database, all
 * or nothing. It gives the tables that lost rows, and writes nothing to the damaged file.
 */
export async function salvage(
  damaged: SqlRunner,
  fresh: SqlRunner,
): Promise<string[]> {
  const version = await formatVersion(damaged);
  const schema = await damaged.query<Definition>(
    `SELECT type, name, sql FROM sqlite_master
      WHERE name NOT LIKE 'sqlite_%' AND name <> 'android_metadata'`,
  );
  const ofType = (...types: string[]): Definition[] =>
    types.flatMap(type => schema.filter(part => part.type === type));

  return transact(fresh, async () => {
    await fresh.execute(ofType('table', 'index'));
    const incomplete: string[] = [];
    for (const { name } of ofType('table')) {
      if (!(await copyTable(damaged, fresh, name))) {
        incomplete.push(name);
      }
    }
    await fresh.execute([
      ...ofType('view', 'trigger'),
      { sql: `PRAGMA user_version = ${version}` },
    ]);
    return incomplete;
  });
}
