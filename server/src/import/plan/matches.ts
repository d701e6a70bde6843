import { metresBetween } from '@waterops/domain';
import type { Asset, WaterLine } from '@waterops/domain';
import type { ImportedRow } from '../../store/importedRow';
import { findRecords } from '../../store/records';
import type { Reader } from '../../store/types';
import { quoted, RowProblem } from '../problems';
import type { Entry, Fields, Interpreter } from '../rows/interpret';
import { keyAsCode } from './codes';
import { placeOf } from './merge';

export type NetworkCollection = 'assets' | 'waterLines';

/** A record that a row may be about, with its past. */
export interface Match {
  record: Asset | WaterLine;
  /** None for a record that only the app has touched. */
  imported?: ImportedRow;
  brought: Fields;
  /** Who last set each field that was set after the record was created. */
  stamps: Partial<Record<string, { userId: string }>>;
}

/** How far a row may lie from the record that it is only presumed to be. */
const PRESUMED_METRES = 50;

const typeOf = ({ record }: Match): Entry['type'] =>
  'type' in record ? record.type : 'line';

/** From where the record is, or where the last import put it if that is nearer. */
function metresFrom({ record, brought }: Match, { points }: Entry): number {
  const places = [record, brought].flatMap(one => placeOf(one)?.[0] ?? []);
  return Math.min(...places.map(place => metresBetween(place, points[0])));
}

type Imported = ImportedRow & { creation: string | null };

function broughtBy({ fields, creation }: Partial<Imported> = {}): Fields {
  return fields
    ? JSON.parse(fields)
    : (JSON.parse(creation ?? '{}').changes ?? {});
}

async function candidatesFor(
  reader: Reader,
  collection: NetworkCollection,
  entries: readonly Entry[],
): Promise<Match[]> {
  const importedRows = (
    column: keyof ImportedRow,
    values: string[],
  ): Promise<Imported[]> =>
    reader.db
      .selectFrom('importedRows as own')
      .leftJoin('judgedItems', 'judgedItems.id', 'own.id')
      .selectAll('own')
      .select('content as creation')
      .where(`own.${column}`, 'is not', null)
      .where(reader.isAnyOf(`own.${column}`, values))
      .execute();
  const codes = entries.flatMap(
    ({ code, key }) => code ?? keyAsCode(key!) ?? [],
  );
  const known = [
    ...(await importedRows(
      'key',
      entries.flatMap(({ key }) => key ?? []),
    )),
    ...(await importedRows('code', codes)),
  ];
  const records = await findRecords(reader, collection, 'code', codes);
  const [knownIds, foundIds] = [known, records].map(
    rows => new Set(rows.map(({ id }) => id)),
  );
  records.push(
    ...(await findRecords(
      reader,
      collection,
      'id',
      [...knownIds].filter(id => !foundIds.has(id)),
    )),
  );
  known.push(
    ...(await importedRows(
      'id',
      [...foundIds].filter(id => !knownIds.has(id)),
    )),
  );
  const edited = await reader.db
    .selectFrom(collection)
    .select(['id', 'stamps'])
    .where(
      reader.isAnyOf(
        'id',
        records.flatMap(({ id, version }) => (version > 1 ? id : [])),
      ),
    )
    .execute();
  const importedById = new Map(known.map(row => [row.id, row]));
  const stampsById = new Map(edited.map(({ id, stamps }) => [id, stamps]));
  return records.map(record => ({
    record,
    imported: importedById.get(record.id),
    brought: broughtBy(importedById.get(record.id)),
    stamps: JSON.parse(stampsById.get(record.id) ?? '{}'),
  }));
}

/** Returns a way to find the record that each of these entries is about. */
export async function matcherFor(
  reader: Reader,
  collection: NetworkCollection,
  entries: readonly Entry[],
  { isExport, isKeyGuessed }: Interpreter,
): Promise<(entry: Entry) => Match | undefined> {
  const candidates = await candidatesFor(reader, collection, entries);
  const indexBy = (keyOf: (match: Match) => unknown): Map<unknown, Match> =>
    new Map(candidates.map(match => [keyOf(match) ?? null, match]));
  const byKey = indexBy(
    ({ imported }) => imported?.key && imported.type + imported.key,
  );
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
    const isSame =
      match &&
      !match.imported?.key &&
      typeOf(match) === entry.type &&
      metresFrom(match, entry) <= PRESUMED_METRES;
    return isSame ? match : undefined;
  }

  return entry => {
    const { type, key, code } = entry;
    const keyed = key ? byKey.get(type + key) : undefined;
    const match = keyed ?? (code ? withCode(code) : withKeyAsCode(entry));
    if (!match) {
      return undefined;
    }
    const { record, imported } = match;
    if (typeOf(match) !== type) {
      throw new RowProblem(
        `code ${code} already belongs to a ${typeOf(match)}`,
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
        `would move ${record.code} (key ${quoted(imported!.key!)}) by ${Math.round(metresFrom(match, entry))} m. If it is that ${type}, name its key with --map key=COLUMN. If this is another file, give it a --code-prefix of its own`,
      );
    }
    return match;
  };
}
