import { collections, fieldsOf, packRows } from '@waterops/domain';
import type { Collection, SyncPage } from '@waterops/domain';
import { hasLost, latestCheckpoint, placeOf } from '../store/checkpoints';
import type { Place } from '../store/checkpoints';
import { readCounter } from '../store/counter';
import { recordsOf } from '../store/records';
import type { CollectionQuery } from '../store/records';
import type { Reader, Store } from '../store/types';
import { collectionsChanged, nextSpan, syncedRows } from './changes';
import { openWork } from './openWork';
import { RecentRows } from './recentRows';
import { spokenVocabulary } from './vocabulary';

/** Shorter rows than these fit in a packet or two as they are. */
const WORTH_PACKING_CHARACTERS = 8_000;

interface Encoding {
  defaultRows: number;
  /** The JSON text of an array of the query's rows. */
  rows(
    reader: Reader,
    name: Collection,
    query: CollectionQuery,
  ): Promise<string>;
  table(name: Collection, rows: string, request: PageRequest): string;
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
    table(name, rows, { packed }) {
      const fields = fieldsOf(name);
      return packed && rows.length >= WORTH_PACKING_CHARACTERS
        ? JSON.stringify({
            fields,
            rows: [],
            packed: packRows(name, JSON.parse(rows)),
          })
        : `{"fields":${JSON.stringify(fields)},"rows":${rows}}`;
    },
  },
} satisfies Record<string, Encoding>;

type Personal = Pick<SyncPage, 'me' | 'serverTime'>;

export interface PageRequest {
  since?: string;
  until?: string;
  seen?: string | null;
  only?: string;
  encoding: keyof typeof encodings;
  limit?: number;
  packed?: boolean;
  deferHistory?: boolean;
}

/** None if the caller holds anything that this database does not. */
async function startOf(
  reader: Reader,
  { since, seen }: PageRequest,
  beginning: Place,
): Promise<Place | undefined> {
  if (await hasLost(reader, seen)) {
    return undefined;
  }
  return since ? placeOf(reader, since) : beginning;
}

async function pageMembers(
  reader: Reader,
  request: PageRequest,
  recent: RecentRows,
): Promise<string[]> {
  const encoding: Encoding = encodings[request.encoding];
  const counter = await readCounter(reader);
  const limit = request.limit ?? encoding.defaultRows;
  // The horizon is fixed at the first page, so work that ends during the sync is seen to end.
  const beginning = {
    reached: 0,
    horizon: request.deferHistory ? counter.head - limit : 0,
  };
  const place = await startOf(reader, request, beginning);
  const { reached: after, horizon } = place ?? beginning;
  const withoutHistory = after < horizon;
  const end =
    (await placeOf(reader, request.until ?? ''))?.reached ?? counter.head;
  const through = withoutHistory ? horizon : Math.max(after, end);
  const rest = { after, through, withoutHistory };
  const names = collectionsChanged(counter, after).filter(
    name => request.only?.split(',').includes(name) ?? true,
  );
  const span = await nextSpan(reader, names, rest, limit);

  const hasMore = span.through < end;
  const header: Omit<SyncPage, Collection | keyof Personal> = {
    cursor: latestCheckpoint(counter, { reached: span.through, horizon }),
    hasMore,
    reset: place === undefined,
    progress: hasMore ? span.through / end : 1,
    speaks: spokenVocabulary.id,
    deferred: withoutHistory
      ? names.filter(name => name in openWork)
      : undefined,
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
    members.push(`"${name}":${encoding.table(name, rows, request)}`);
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
