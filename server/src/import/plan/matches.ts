import { metresBetween } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import type { Reader } from '../../store/types';
import { quoted, RowProblem } from '../problems';
import type { Entry, Interpreter } from '../rows/interpret';
import { candidatesFor } from './candidates';
import type { Match, NetworkCollection } from './candidates';
import { keyAsCode } from './codes';
import { placeOf } from './merge';

/** How far a row may lie from the record that it is only presumed to be. */
const PRESUMED_METRES = 50;

const typeOf = ({ record }: Match): Entry['type'] =>
  'type' in record ? record.type : 'line';

/** Lines that share a junction differ at their other end. Either may be drawn backwards. */
function metresApart(one: readonly Point[], other: readonly Point[]): number {
  const [[a, b], [c, d]] = [one, other].map(all => [
    all[0],
    all[all.length - 1],
  ]);
  return Math.min(
    Math.max(metresBetween(a, c), metresBetween(b, d)),
    Math.max(metresBetween(a, d), metresBetween(b, c)),
  );
}

/** From where the record is, or where the last import put it if that is nearer. */
function metresFrom({ record, brought }: Match, { points }: Entry): number {
  return Math.min(
    ...[record, brought]
      .map(placeOf)
      .map(place => (place ? metresApart(place, points) : Infinity)),
  );
}

function ifNear(match: Match | undefined, entry: Entry): Match | undefined {
  return match &&
    typeOf(match) === entry.type &&
    metresFrom(match, entry) <= PRESUMED_METRES
    ? match
    : undefined;
}

/** Returns a way to find the record that each of these entries is about. */
export async function matcherFor(
  reader: Reader,
  collection: NetworkCollection,
  entries: readonly Entry[],
  { isExport, isKeyGuessed }: Interpreter,
  idsByNewKey: ReadonlyMap<string, string>,
): Promise<(entry: Entry) => Match | undefined> {
  const likelyId = ({ exportedId, key = '' }: Entry): string | undefined =>
    exportedId ?? idsByNewKey.get(key);
  const candidates = await candidatesFor(
    reader,
    collection,
    entries,
    entries.flatMap(entry => likelyId(entry) ?? []),
  );
  const indexBy = (keyOf: (match: Match) => unknown): Map<unknown, Match> =>
    new Map(candidates.map(match => [keyOf(match) ?? null, match]));
  const byKey = indexBy(
    ({ imported }) => imported?.key && imported.type + imported.key,
  );
  const byId = indexBy(({ record }) => record.id);
  const byCode = indexBy(({ record }) => record.code);
  const byFilesCode = indexBy(({ imported }) => imported?.code);

  /** A record that the app has renamed still answers to the file's code, unless it was retired to make way. */
  function withCode(code: string | undefined): Match | undefined {
    const [holder, former] = [byCode.get(code), byFilesCode.get(code)];
    return isExport || former?.record.retired
      ? (holder ?? former)
      : (former ?? holder);
  }

  /** The same id may have been imported as a code before. */
  function withKeyAsCode(entry: Entry): Match | undefined {
    const match = withCode(keyAsCode(entry.key!));
    return match?.imported?.key ? undefined : ifNear(match, entry);
  }

  /** A part's code is made up, and another line may have it by right. */
  function isAnothersCode(match: Match, entry: Entry): boolean {
    const first = withCode(entry.partOf)?.imported;
    return (
      !ifNear(match, entry) &&
      (!first || first.source !== match.imported?.source)
    );
  }

  return entry => {
    const { type, key, code } = entry;
    const keyed = key ? byKey.get(type + key) : undefined;
    const match =
      keyed ??
      (code ? withCode(code) : withKeyAsCode(entry)) ??
      ifNear(byId.get(likelyId(entry)), entry);
    if (!match) {
      return undefined;
    }
    const { record, imported } = match;
    if (typeOf(match) !== type) {
      throw new RowProblem(
        `code ${code} already belongs to a ${typeOf(match)}`,
      );
    }
    if (!keyed && entry.partOf && isAnothersCode(match, entry)) {
      throw new RowProblem(
        `one of its parts needs the code ${code}, which another line has. Give the file a --code-prefix`,
      );
    }
    if (
      keyed &&
      code !== imported?.code &&
      (byCode.get(code) ?? match) !== match
    ) {
      throw new RowProblem(
        `key ${quoted(key!)} belongs to ${record.code}, and code ${code} to another record`,
      );
    }
    const isCodeMadeUp = imported?.key && !imported.code;
    const isPresumed = keyed ? isKeyGuessed : isCodeMadeUp && !isExport;
    if (isPresumed && metresFrom(match, entry) > PRESUMED_METRES) {
      throw new RowProblem(
        `would move ${record.code} (key ${quoted(imported!.key!)}) by ${Math.round(metresFrom(match, entry))} m. Name a column of lasting ids with --map key=COLUMN. If this is another file, give it a --code-prefix of its own`,
      );
    }
    return match;
  };
}
