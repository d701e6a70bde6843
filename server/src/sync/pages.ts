import { collections, fieldsOf } from '@waterops/domain';
import type { Collection, SyncPage } from '@waterops/domain';
import { hasLost, latestCheckpoint, placeOf } from '../store/checkpoints';
import { readCounter } from '../store/counter';
import { recordsOf } from '../store/records';
import type { CollectionQuery } from '../store/records';
import type { Reader, Store } from '../store/types';
import { collectionsChanged, nextSpan, syncedRows } from './changes';
import { RecentRows } from './recentRows';
import { spokenVocabulary } from './vocabulary';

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
    rows: async (reader, name, query) =>
      JSON.stringify(await recordsOf(reader, name, query)),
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

type Personal = Pick<SyncPage, 'me' | 'serverTime'>;

export interface PageRequest {
  since?: string;
  seen?: string | null;
  only?: string;
  encoding: keyof typeof encodings;
  limit?: number;
}

/** None if the caller holds anything that this database does not. */
async function startOf(
  reader: Reader,
  { since, seen }: PageRequest,
): Promise<number | undefined> {
  if (await hasLost(reader, seen)) {
    return undefined;
  }
  return since ? placeOf(reader, since) : 0;
}

async function pageMembers(
  reader: Reader,
  request: PageRequest,
  recent: RecentRows,
): Promise<string[]> {
  const encoding: Encoding = encodings[request.encoding];
  const counter = await readCounter(reader);
  const place = await startOf(reader, request);
  const limit = request.limit ?? encoding.defaultRows;
  const rest = { after: place ?? 0, through: counter.head };
  const names = collectionsChanged(counter, rest.after).filter(
    name => request.only?.split(',').includes(name) ?? true,
  );
  const span = await nextSpan(reader, names, rest, limit);

  const hasMore = span.through < counter.head;
  const header: Omit<SyncPage, Collection | keyof Personal> = {
    cursor: latestCheckpoint(counter, span.through),
    hasMore,
    reset: place === undefined,
    progress: hasMore ? span.through / counter.head : 1,
    speaks: spokenVocabulary.id,
  };
  const members = [JSON.stringify(header).slice(1, -1)];
  const rowsOf = (name: Collection): Promise<string> =>
    request.encoding === 'dense' && recent.covers(name, span.after, counter)
      ? recent.read(reader, name, span, counter)
      : encoding.rows(
          reader,
          name,
          syncedRows(reader, name, span).orderBy('seq'),
        );
  for (const name of collections) {
    const rows = names.includes(name) ? await rowsOf(name) : '[]';
    members.push(`"${name}":${encoding.table(name, rows)}`);
  }
  return members;
}

/** Gives a page's JSON text as far as it is the same for everyone. Rows and cursor are of one moment. */
export type PageReader = (request: PageRequest) => Promise<string>;

export function createPageReader(store: Store): PageReader {
  const recent = new RecentRows();
  return async request => {
    const members = await store.read(reader =>
      pageMembers(reader, request, recent),
    );
    return `{${members.join(',')},`;
  };
}

export function pageEnding(personal: Personal): string {
  return JSON.stringify(personal).slice(1);
}
