import { foldForSearch, searchForm } from '@waterops/domain';
import type { Role, Zone } from '@waterops/domain';
import { everyZone } from '../accounts/coverage';
import { listed, quoted, RowProblem } from '../import/problems';

const SEPARATOR = /[,;،؛|\n]/;
/** These also occur inside names, so they part a text only if it names no zone. */
const JOINER = /[/+&]| and | و/i;
const WORDS_FOR_ALL = [
  'all',
  'all zones',
  'الكل',
  'كل المناطق',
  'جميع المناطق',
].map(searchForm);
const WORDS_FOR_NONE = ['', 'none', 'لا يوجد', 'لا توجد'].map(searchForm);

/** The most exact first. */
const keys: [field: 'id' | 'name', form: (text: string) => string][] = [
  ['id', text => text.trim()],
  ['id', foldForSearch],
  ['name', foldForSearch],
  // Without its spaces, "1 2" would be zone 12.
  [
    'name',
    text => searchForm(text.replace(/(?<=\p{Nd})[\s-]+(?=\p{Nd})/gu, '_')),
  ],
];

/** Reads a cell that lists zones by id or name, or says "all". */
export function zoneCellReader(
  zones: readonly Zone[],
): (cell: string, role: Role) => string[] {
  const lookups = keys.map(([field, form]) => {
    const ids = new Map<string, string[]>();
    for (const zone of zones) {
      const key = form(zone[field]);
      ids.set(key, [...(ids.get(key) ?? []), zone.id]);
    }
    return (text: string) => ids.get(form(text));
  });

  function find(text: string): string | undefined {
    const ids = lookups.map(lookUp => lookUp(text)).find(Boolean) ?? [];
    if (ids.length > 1) {
      throw new RowProblem(
        `${quoted(text)} names several zones. Use one of their ids: ${listed(ids)}`,
      );
    }
    return ids[0];
  }

  function idsIn(text: string, [separator, ...weaker]: RegExp[]): string[] {
    const id = find(text);
    if (id) {
      return [id];
    }
    if (separator) {
      return text
        .split(separator)
        .flatMap(part => (part.trim() ? idsIn(part.trim(), weaker) : []));
    }
    // "North East" may be a zone that is missing, so only exact ids are parted by spaces.
    const words = text.split(/\s+/);
    if (words.every(lookups[0])) {
      return words;
    }
    throw new RowProblem(
      `there is no zone ${quoted(text)}. See them with "waterops zone list"`,
    );
  }

  return (cell, role) => {
    const word = find(cell) ? undefined : searchForm(cell);
    if (WORDS_FOR_NONE.some(none => none === word)) {
      return [];
    }
    return WORDS_FOR_ALL.some(all => all === word)
      ? everyZone(role, zones)
      : [...new Set(idsIn(cell, [SEPARATOR, JOINER]))];
  };
}
