import {
  collections,
  emptyRecordSet,
  fieldsOf,
  fromStored,
} from '@waterops/domain';
import type {
  Collection,
  DensePage,
  DenseTable,
  RecordOf,
  RecordSet,
  Stored,
} from '@waterops/domain';
import { readCounter } from '../store/counter';
import type { Counter } from '../store/counter';
import type { Reader } from '../store/types';
import { collectionsChanged, nextSpan, syncedRows } from './changes';

export type Encoding = 'records' | 'dense';

type DenseTables = Record<Collection, DenseTable>;
type Position = Pick<DensePage, 'cursor' | 'hasMore' | 'reset' | 'progress'>;

interface PageRequest {
  since?: string;
  encoding: Encoding;
  limit?: number;
}

const defaultRows: Record<Encoding, number> = { records: 2_000, dense: 5_000 };

/** None if the cursor is from another database, or from a future that a restore undid. */
function placeOf(cursor: string, { epoch, head }: Counter): number | undefined {
  const [, cursorEpoch, seq] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
  return cursorEpoch === epoch && Number(seq) <= head ? Number(seq) : undefined;
}

function emptyDenseTables(): DenseTables {
  return Object.fromEntries(
    collections.map(name => [name, { fields: fieldsOf(name), rows: [] }]),
  ) as Record<string, DenseTable> as DenseTables;
}

/** Give it a snapshot, so that the rows and the cursor agree. */
export async function readPage(
  reader: Reader,
  { since, encoding, limit = defaultRows[encoding] }: PageRequest,
): Promise<Position & (RecordSet | DenseTables)> {
  const counter = await readCounter(reader);
  const place = since ? placeOf(since, counter) : 0;
  const span = await nextSpan(reader, counter, place ?? 0, limit);

  const tables: Partial<Record<Collection, unknown>> = {};
  for (const name of collectionsChanged(counter, span.after)) {
    const fields: string[] = fieldsOf(name);
    const query = syncedRows(reader, name, span).select(fields).orderBy('seq');
    tables[name] =
      encoding === 'dense'
        ? { fields, rows: await reader.selectCells(query) }
        : (await query.$castTo<Stored<RecordOf<Collection>>>().execute()).map(
            row => fromStored(name, row),
          );
  }

  const hasMore = span.through < counter.head;
  return {
    cursor: `${counter.epoch}.${span.through}`,
    hasMore,
    reset: place === undefined,
    progress: hasMore ? span.through / counter.head : 1,
    ...Object.assign(
      encoding === 'dense' ? emptyDenseTables() : emptyRecordSet(),
      tables,
    ),
  };
}
