import { collections, fieldsOf } from '@waterops/domain';
import type { Collection, SyncPage, User } from '@waterops/domain';
import { changedSince, readCounter } from '../store/counter';
import type { Counter } from '../store/counter';
import { recordsOf } from '../store/records';
import type { CollectionQuery } from '../store/records';
import type { Reader } from '../store/types';
import { nextSpan, syncedRows } from './changes';

interface Encoding {
  defaultRows: number;
  /** The JSON text of an array of the query's rows. */
  rows(
    reader: Reader,
    name: Collection,
    query: CollectionQuery,
  ): Promise<string>;
  table(name: Collection, rows: string): string;
}

const encodings = {
  records: {
    defaultRows: 2_000,
    rows: async (_reader, name, query) =>
      JSON.stringify(await recordsOf(query, name)),
    table: (_name, rows) => rows,
  },
  dense: {
    defaultRows: 5_000,
    // The database writes the text, so no row ever becomes a JavaScript value.
    async rows(reader, name, query) {
      const [[text]] = await reader.selectCells(
        reader.db
          .selectFrom(query.selectAll().as('page'))
          .select(reader.cellsAsJson(fieldsOf(name)).as('cells')),
      );
      return String(text);
    },
    table: (name, rows) =>
      `{"fields":${JSON.stringify(fieldsOf(name))},"rows":${rows}}`,
  },
} satisfies Record<string, Encoding>;

interface PageRequest {
  since?: string;
  encoding: keyof typeof encodings;
  limit?: number;
}

/** None if the cursor is from another database, or from a future that a restore undid. */
function placeOf(cursor: string, { epoch, head }: Counter): number | undefined {
  const [, cursorEpoch, seq] = /^([^.]+)\.(\d+)$/.exec(cursor) ?? [];
  return cursorEpoch === epoch && Number(seq) <= head ? Number(seq) : undefined;
}

/** A page as JSON text. Give it a snapshot, so that the rows and the cursor agree. */
export async function readPage(
  reader: Reader,
  request: PageRequest,
  me: User,
  serverTime: string,
): Promise<string> {
  const encoding: Encoding = encodings[request.encoding];
  const counter = await readCounter(reader);
  const place = request.since ? placeOf(request.since, counter) : 0;
  const limit = request.limit ?? encoding.defaultRows;
  const span = await nextSpan(reader, counter, place ?? 0, limit);

  const hasMore = span.through < counter.head;
  const header: Omit<SyncPage, Collection> = {
    cursor: `${counter.epoch}.${span.through}`,
    hasMore,
    reset: place === undefined,
    progress: hasMore ? span.through / counter.head : 1,
    serverTime,
    me,
  };
  const members = [JSON.stringify(header).slice(1, -1)];
  for (const name of collections) {
    const rows = changedSince(counter, name, span.after)
      ? await encoding.rows(
          reader,
          name,
          syncedRows(reader, name, span).orderBy('seq'),
        )
      : '[]';
    members.push(`"${name}":${encoding.table(name, rows)}`);
  }
  return `{${members.join(',')}}`;
}
