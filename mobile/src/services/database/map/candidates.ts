import { foldForSearch, limits, searchWords } from '@waterops/domain';
import { overlayOf } from '../tables';
import type { LocalDatabase } from '../types';

/*
 * Ranking half a city in SQL is too slow for each keystroke. These reads each
 * bring a few rows, which hold the closest codes and names.
 */

export interface Candidate {
  id: string;
  code: string;
  name?: string;
}

type Searched = 'assets' | 'waterLines';

const MOST_READ = 60;
const LIKE_A_CODE = new RegExp(`^[A-Z0-9]{1,${limits.codeMax}}$`);
const columns = { assets: 'id, code, name', waterLines: 'id, code' };

/** `inScope` is SQL. */
export async function readCandidates(
  db: LocalDatabase,
  collection: Searched,
  typed: string,
  inScope: string,
): Promise<Candidate[]> {
  const words = searchWords(typed);
  if (words.length === 0) {
    return [];
  }
  const { twin, view } = overlayOf(collection);
  const read = (where: string, params: string[]): Promise<Candidate[]> =>
    db.query(
      `SELECT ${columns[collection]} FROM ${view} WHERE ${inScope} AND ${where}`,
      params,
    );
  // The tables are walked directly, which takes half as long as through the view.
  const walk = (
    key: string,
    clauses: string,
    params: string[],
  ): Promise<Candidate[]> =>
    read(
      `${key} IN (${[collection, twin]
        .map(
          table =>
            `SELECT * FROM (SELECT ${key} FROM ${table} WHERE ${clauses} LIMIT ${MOST_READ})`,
        )
        .join(' UNION ALL ')}) ORDER BY code`,
      [...params, ...params],
    );

  // The index on codes answers this at once, and '~' sorts after all that a code may hold.
  const code = foldForSearch(typed).toUpperCase();
  const byCodeStart = await read(
    `code >= ? AND code < ? ORDER BY code LIMIT ${MOST_READ}`,
    [code, `${code}~`],
  );
  if (byCodeStart.length === MOST_READ) {
    return byCodeStart;
  }

  const joined = words.join('');
  const bare = joined.toUpperCase();
  // The length and the pattern rule most codes out before their hyphens are removed.
  const readShortestCodes = async (): Promise<Candidate[]> =>
    LIKE_A_CODE.test(bare)
      ? walk(
          'code',
          `length(code) >= ${bare.length} AND code GLOB ? AND instr(replace(code, '-', ''), ?)
           ORDER BY length(code)`,
          [`*${[...bare].join('*')}*`, bare],
        )
      : [];
  if (collection === 'waterLines') {
    return [...byCodeStart, ...(await readShortestCodes())];
  }

  const hasWords = words.map(() => 'instr(searchText, ?)').join(' AND ');
  const withWords = await walk('id', `${hasWords} AND ${inScope}`, words);
  // Unsent edits may have taken a few out of a full read.
  if (withWords.length < MOST_READ / 2) {
    return withWords;
  }
  const closest = await Promise.all([
    readShortestCodes(),
    walk('id', `instr(searchText, ?) AND ${inScope} ORDER BY length(name)`, [
      ` ${joined}`,
    ]),
  ]);
  return [...byCodeStart, ...withWords, ...closest.flat()];
}
