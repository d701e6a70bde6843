import {
  foldForSearch,
  limits,
  searchForm,
  searchMatcher,
  searchWords,
} from '@waterops/domain';
import type { Asset, Point, WaterLine, Zone } from '@waterops/domain';
import type { Shown } from '../records';
import type { LocalDatabase } from '../types';
import { assetsById, recordsById } from './lookups';
import { typedPlace } from './typedPlace';

export const SEARCH_LIMIT = 20;

export type Found =
  | { asset: Shown<Asset> }
  | { line: Shown<WaterLine> }
  | { zone: Zone }
  | { place: Point };

interface Match {
  id: string;
  rank: number;
}

const ranks = {
  exactCode: 0,
  whole: 1,
  codeStart: 2,
  inCode: 3,
  inZoneName: 4,
  nameStart: 5,
  inName: 6,
  words: 7,
};

/** For each view, SQL for a row's code and name as search compares them, with a space between. */
const searchTexts = {
  shownAssets: 'searchText',
  shownWaterLines: "lower(replace(code, '-', '')) || ' '",
};

async function bestMatches(
  db: LocalDatabase,
  view: keyof typeof searchTexts,
  typed: string,
  where: string,
): Promise<Match[]> {
  const words = searchWords(typed);
  if (words.length === 0) {
    return [];
  }

  // The index on codes answers this at once, and '~' sorts after all that a code may hold.
  const code = foldForSearch(typed).toUpperCase();
  const byCode = await db.query<Match>(
    `SELECT id, code, CASE code WHEN ? THEN ${ranks.exactCode} ELSE ${ranks.codeStart} END AS rank
     FROM ${view} WHERE code >= ? AND code < ? AND ${where} ORDER BY code LIMIT ${SEARCH_LIMIT}`,
    [code, code, `${code}~`],
  );
  if (byCode.length === SEARCH_LIMIT) {
    return byCode;
  }

  const text = searchTexts[view];
  const joined = words.join('');
  return db.query<Match>(
    `SELECT id, code, length(code) AS codeLength, CASE
       WHEN code = ? THEN ${ranks.exactCode}
       WHEN instr(' ' || ${text} || ' ', ?) THEN ${ranks.whole}
       WHEN instr(${text}, ?) = 1 THEN ${ranks.codeStart}
       WHEN instr(${text}, ?) BETWEEN 1 AND instr(${text}, ' ') THEN ${ranks.inCode}
       WHEN instr(${text}, ?) THEN ${ranks.nameStart}
       WHEN instr(${text}, ?) THEN ${ranks.inName}
       ELSE ${ranks.words} END AS rank,
       length(${text}) * (instr(${text}, ?) NOT BETWEEN 1 AND instr(${text}, ' ')) AS nameLength
     FROM ${view} WHERE ${where} AND ${words.map(() => `instr(${text}, ?)`).join(' AND ')}
     ORDER BY rank, nameLength, codeLength, code LIMIT ${SEARCH_LIMIT}`,
    [
      code,
      ` ${joined} `,
      joined,
      joined,
      ` ${joined}`,
      joined,
      joined,
      ...words,
    ],
  );
}

async function matchingLines(
  db: LocalDatabase,
  typed: string,
): Promise<Match[]> {
  const form = searchForm(typed);
  // The pattern rules most codes out before their hyphens are removed.
  return new RegExp(`^[a-z0-9]{1,${limits.codeMax}}$`).test(form)
    ? bestMatches(
        db,
        'shownWaterLines',
        typed,
        `code GLOB '*${[...form.toUpperCase()].join('*')}*' AND retired = 0`,
      )
    : [];
}

const idsOf = (matches: Match[]): string[] => matches.map(({ id }) => id);

/**
 * Finds assets, by default those in service. A whole code or name comes first, then
 * parts of codes, parts of names, and last anything that holds all of the words.
 */
export async function searchAssets(
  db: LocalDatabase,
  text: string,
  scope: 'inService' | 'all' = 'inService',
): Promise<Shown<Asset>[]> {
  const typed = text.slice(0, limits.nameMax);
  const where = scope === 'all' ? '1' : 'retired = 0';
  return assetsById(
    db,
    idsOf(await bestMatches(db, 'shownAssets', typed, where)),
  );
}

/** Finds assets, lines, zones and typed coordinates, best first. */
export async function searchNetwork(
  db: LocalDatabase,
  text: string,
): Promise<Found[]> {
  const place = typedPlace(text);
  if (place) {
    return [{ place }];
  }
  const typed = text.slice(0, limits.nameMax);
  const form = searchForm(typed);
  const [assetMatches, lineMatches, zones] = await Promise.all([
    bestMatches(db, 'shownAssets', typed, 'retired = 0'),
    matchingLines(db, typed),
    form ? db.query<Zone>('SELECT id, name FROM zones ORDER BY name') : [],
  ]);
  const [assets, lines] = await Promise.all([
    assetsById(db, idsOf(assetMatches)),
    recordsById(db, 'waterLines', idsOf(lineMatches)),
  ]);
  const rankById = Object.fromEntries(
    [...assetMatches, ...lineMatches].map(({ id, rank }) => [id, rank]),
  );
  const isWanted = searchMatcher(typed);
  return [
    ...assets.map(asset => ({ rank: rankById[asset.id], found: { asset } })),
    ...lines.map(line => ({ rank: rankById[line.id], found: { line } })),
    ...zones
      .filter(({ name }) => isWanted(name))
      .map(zone => ({
        rank:
          searchForm(zone.name) === form ? ranks.exactCode : ranks.inZoneName,
        found: { zone },
      })),
  ]
    .sort((a, b) => a.rank - b.rank)
    .slice(0, SEARCH_LIMIT)
    .map(({ found }) => found);
}
