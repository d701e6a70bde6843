import { foldForSearch, limits } from '@waterops/domain';
import type { Asset } from '@waterops/domain';
import { readShown } from '../records';
import type { Shown } from '../records';
import type { LocalDatabase } from '../types';
import { assetsById } from './lookups';
import { searchForm } from './searchText';

export const SEARCH_LIMIT = 20;

/**
 * Finds assets, by default those in service. The exact code comes first, then codes that begin
 * with the text, codes that hold it, names with a word that begins with it,
 * and last anything that holds all of its words.
 */
export async function searchAssets(
  db: LocalDatabase,
  text: string,
  scope: 'inService' | 'all' = 'inService',
): Promise<Shown<Asset>[]> {
  const typed = foldForSearch(text.slice(0, limits.nameMax));
  const words = searchForm(typed).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return [];
  }

  const inScope = scope === 'all' ? '' : 'AND retired = 0';

  // The index on codes answers this at once, and '~' sorts after all that a code may hold.
  const code = typed.toUpperCase();
  const byCode = await readShown(
    db,
    'assets',
    `WHERE code >= ? AND code < ? ${inScope} ORDER BY code LIMIT ${SEARCH_LIMIT}`,
    [code, `${code}~`],
  );
  if (byCode.length === SEARCH_LIMIT) {
    return byCode;
  }

  // searchText is the code, a space and the name.
  const rank = `CASE
    WHEN code = ? THEN 0
    WHEN instr(searchText, ? || ' ') = 1 THEN 1
    WHEN instr(searchText, ?) = 1 THEN 2
    WHEN instr(searchText, ?) BETWEEN 1 AND instr(searchText, ' ') THEN 3
    WHEN instr(searchText || ' ', ' ' || ? || ' ') THEN 4
    WHEN instr(searchText, ' ' || ?) THEN 5
    ELSE 6 END`;
  const joined = words.join('');
  const phrase = words.join(' ');
  const ranked = await db.query<{ id: string }>(
    `SELECT id FROM shownAssets
     WHERE ${words.map(() => 'instr(searchText, ?)').join(' AND ')} ${inScope}
     ORDER BY ${rank}, length(code), code LIMIT ${SEARCH_LIMIT}`,
    [...words, code, joined, joined, joined, phrase, phrase],
  );
  return assetsById(
    db,
    ranked.map(({ id }) => id),
  );
}
