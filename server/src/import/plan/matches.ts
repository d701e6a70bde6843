import type { Reader } from '../../store/types';
import { quoted, RowProblem } from '../problems';
import type { Entry, Interpreter } from '../rows/interpret';
import { candidatesFor } from './candidates';
import type { Match, NetworkCollection } from './candidates';
import { keyAsCode } from './codes';
import type { KeySwitch } from './keySwitch';
import { ifNear, metresFrom, PRESUMED_METRES, typeOf } from './nearness';

export interface Matcher {
  /** The record that an entry is about. */
  matchOf(entry: Entry): Match | undefined;
  /** The record that has an entry's key so far, which after a change of key column may be another. */
  holderOf(entry: Entry): Match | undefined;
}

export async function matcherFor(
  reader: Reader,
  collection: NetworkCollection,
  entries: readonly Entry[],
  { isExport, isKeyGuessed }: Interpreter,
  keySwitch: KeySwitch,
): Promise<Matcher> {
  const candidates = await candidatesFor(
    reader,
    collection,
    entries,
    entries.flatMap(({ exportedId }) => exportedId ?? []),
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

  function holderOf({ type, key }: Entry): Match | undefined {
    return key ? byKey.get(type + key) : undefined;
  }

  function withKey(entry: Entry): Match | undefined {
    if (entry.formerKey !== undefined) {
      return holderOf({ ...entry, key: entry.formerKey });
    }
    const holder = holderOf(entry);
    return holder && keySwitch.isSameKey(holder, entry) ? holder : undefined;
  }

  const named = new Map(
    entries.map(entry => [
      entry,
      withKey(entry) ?? (entry.code ? withCode(entry.code) : undefined),
    ]),
  );
  const withNewKey = await keySwitch.finderFor(
    entries.filter(entry => !named.get(entry)),
  );

  function matchOf(entry: Entry): Match | undefined {
    const { type, key, code, formerKey } = entry;
    const holder = formerKey === undefined ? holderOf(entry) : undefined;
    const match =
      named.get(entry) ??
      withNewKey(entry) ??
      (code ? undefined : withKeyAsCode(entry)) ??
      ifNear(byId.get(entry.exportedId), entry) ??
      (holder && keySwitch.ifBorneOut(holder, entry));
    if (!match) {
      return undefined;
    }
    const { record, imported } = match;
    const keyed = match === holder || Boolean(formerKey);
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
    const isCodeMadeUp =
      record.code === code && imported?.key && !imported.code;
    const isPresumed = keyed ? isKeyGuessed : isCodeMadeUp && !isExport;
    if (isPresumed && metresFrom(match, entry) > PRESUMED_METRES) {
      throw new RowProblem(
        `would move ${record.code} (key ${quoted(imported!.key!)}) by ${Math.round(metresFrom(match, entry))} m. Name a column of lasting ids with --map key=COLUMN. If this is another file, give it a --code-prefix of its own`,
      );
    }
    return match;
  }

  return { matchOf, holderOf };
}
