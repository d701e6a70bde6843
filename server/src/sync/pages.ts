import { collections } from '@waterops/domain';
import type { Collection, SyncPage } from '@waterops/domain';
import { hasLost, latestCheckpoint, placeOf } from '../store/checkpoints';
import type { Place } from '../store/checkpoints';
import { readCounter } from '../store/counter';
import type { Reader, Store } from '../store/types';
import { collectionsChanged, nextSpan, syncedRows } from './changes';
import { denseTable, emptyTable, readTable } from './encodings';
import type { Encoding, Json } from './encodings';
import { openWork } from './openWork';
import { RecentRows } from './recentRows';
import { spokenVocabulary } from './vocabulary';

const DEFAULT_ROWS = { records: 2_000, dense: 5_000 };

type Personal = Pick<SyncPage, 'me' | 'serverTime'>;

export interface PageRequest extends Encoding {
  since?: string;
  until?: string;
  seen?: string | null;
  only?: string;
  limit?: number;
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

export interface Page {
  /** Its JSON text as far as it is the same for everyone. Rows and cursor are of one moment. */
  beginning: Buffer;
  /** Its cursor, if more follows. */
  continuesFrom?: string;
}

async function readPage(
  reader: Reader,
  request: PageRequest,
  recent: RecentRows,
): Promise<Page> {
  const counter = await readCounter(reader);
  const limit = request.limit ?? DEFAULT_ROWS[request.encoding];
  // The horizon is fixed at the first page, so work that ends during the sync is seen to end.
  const start = {
    reached: 0,
    horizon: request.deferHistory ? counter.head - limit : 0,
  };
  const place = await startOf(reader, request, start);
  const { reached: after, horizon } = place ?? start;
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
  async function tableOf(name: Collection): Promise<Json> {
    if (!names.includes(name)) {
      return emptyTable(name, request);
    }
    const isPlainDense = request.encoding === 'dense' && !request.packed;
    if (isPlainDense && recent.covers(name, span.after, counter)) {
      const rows = await recent.read(reader, name, span, counter);
      return denseTable(name, ['[', rows, ']']);
    }
    const rows = syncedRows(reader, name, span).orderBy('seq');
    return readTable(reader, name, rows, request);
  }
  const parts: Json = [JSON.stringify(header).slice(0, -1), ','];
  for (const name of collections) {
    parts.push(`"${name}":`, ...(await tableOf(name)), ',');
  }
  return {
    beginning: Buffer.concat(
      parts.map(part => (typeof part === 'string' ? Buffer.from(part) : part)),
    ),
    continuesFrom: hasMore ? header.cursor : undefined,
  };
}

export type PageReader = (request: PageRequest) => Promise<Page>;

export function createPageReader(store: Store): PageReader {
  const recent = new RecentRows();
  return request => store.read(reader => readPage(reader, request, recent));
}

export function pageEnding(personal: Personal): string {
  return JSON.stringify(personal).slice(1);
}
