import {
  foldForSearch,
  limits,
  searchForm,
  searchMatcher,
} from '@waterops/domain';
import type { Asset, Point, WaterLine, Zone } from '@waterops/domain';
import type { Shown } from '../records';
import type { LocalDatabase } from '../types';
import { readCandidates } from './candidates';
import type { Candidate } from './candidates';
import { assetsById, recordsById } from './lookups';
import { typedPlace } from './typedPlace';

export const SEARCH_LIMIT = 20;

export type Found =
  | { asset: Shown<Asset> }
  | { line: Shown<WaterLine> }
  | { zone: Zone }
  | { place: Point };

const IN_SERVICE = 'retired = 0';

/**
 * The exact code comes first, then a whole code or name, parts of codes, parts of
 * names, and last whatever holds all of the words. The shorter is the closer.
 */
function bestOf<One extends Candidate>(
  candidates: One[],
  typed: string,
): One[] {
  const exact = foldForSearch(typed).toUpperCase();
  const wanted = searchForm(typed);
  const isWanted = searchMatcher(typed);
  const rankOf = (one: One): number[] => {
    const [code, name] = [one.code, one.name ?? ''].map(searchForm);
    const tests = [
      one.code === exact,
      code === wanted || name === wanted,
      code.startsWith(wanted),
      code.includes(wanted),
      // Zones have no code. They are few, and their assets are often named after them.
      code === '',
      name.startsWith(wanted),
      name.includes(wanted),
      true,
    ];
    return [
      tests.indexOf(true),
      code.includes(wanted) ? 0 : name.length,
      code.length,
    ];
  };
  const distinct = new Map(
    candidates.map(one => [`${one.code} ${one.id}`, one]),
  );
  return [...distinct.values()]
    .filter(({ code, name = '' }) => wanted && isWanted(`${code}|${name}`))
    .map(one => ({ one, rank: rankOf(one) }))
    .sort(
      ({ rank: a }, { rank: b }) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2],
    )
    .slice(0, SEARCH_LIMIT)
    .map(({ one }) => one);
}

const idsOf = (found: Candidate[]): string[] => found.map(({ id }) => id);

/** Finds assets, by default those in service. */
export async function searchAssets(
  db: LocalDatabase,
  text: string,
  scope: 'inService' | 'all' = 'inService',
): Promise<Shown<Asset>[]> {
  const typed = text.slice(0, limits.nameMax);
  const candidates = await readCandidates(
    db,
    'assets',
    typed,
    scope === 'all' ? '1' : IN_SERVICE,
  );
  return assetsById(db, idsOf(bestOf(candidates, typed)));
}

/** Finds assets, lines, zones and typed coordinates. */
export async function searchNetwork(
  db: LocalDatabase,
  text: string,
): Promise<Found[]> {
  const place = typedPlace(text);
  if (place) {
    return [{ place }];
  }
  const typed = text.slice(0, limits.nameMax);
  const candidates = await Promise.all([
    db.query<Candidate>("SELECT id, '' AS code, name FROM zones ORDER BY name"),
    readCandidates(db, 'assets', typed, IN_SERVICE),
    readCandidates(db, 'waterLines', typed, IN_SERVICE),
  ]);
  const best = bestOf(candidates.flat(), typed);
  const [assets, lines] = await Promise.all([
    assetsById(db, idsOf(best)),
    recordsById(db, 'waterLines', idsOf(best)),
  ]);
  return best.flatMap(({ id, code, name = '' }): Found[] =>
    code === ''
      ? [{ zone: { id, name } }]
      : [
          ...assets.filter(asset => asset.id === id).map(asset => ({ asset })),
          ...lines.filter(line => line.id === id).map(line => ({ line })),
        ],
  );
}
