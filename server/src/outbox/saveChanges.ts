import {
  byCollection,
  collectionEntry,
  fieldsOf,
  reachesDevices,
  toStored,
  writtenCollections,
} from '@waterops/domain';
import type { Collection, Ledger, RecordOf } from '@waterops/domain';
import { sql } from 'kysely';
import { extentColumns, lineExtent } from '../store/lineExtent';
import type { Tables } from '../store/tables';
import type { Writer } from '../store/types';
import { expectPhotos } from './expectPhotos';

type Row = RecordOf<Collection> & Record<string, unknown>;
type Originals = Record<Collection, Map<string, Row>>;

/** Rules replace rows and never alter one, so a shallow copy shows later what changed. */
export function originalsOf(ledger: Ledger): Originals {
  return byCollection(name => new Map<string, Row>(ledger[name]));
}

/** History only grows, so a row that leaves its subject's last few never returns to them. */
async function keepRecent(
  writer: Writer,
  collection: Collection,
  added: readonly Row[],
): Promise<void> {
  const { recent, subject } = collectionEntry(collection);
  if (!recent) {
    return;
  }
  const [field] = subject;
  const subjects = new Set(added.map(row => String(row[field])));
  const [table, column] = [sql.table(collection), sql.ref(field)];
  await sql`
    update ${table} set recent = 0 where seq in (
      select seq from (
        select seq, row_number() over (
          partition by ${column} order by ${sql.ref(recent.by)} desc, id desc
        ) as place
        from ${table}
        where recent = 1 and ${column} in (
          select ${column} from ${table}
          where recent = 1 and ${writer.isAnyOf(field, subjects)}
          group by ${column} having count(*) > ${recent.count}
        )
      ) as ranked where place > ${recent.count}
    )
  `.execute(writer.db);
}

async function saveCollection(
  writer: Writer,
  ledger: Ledger,
  collection: Collection,
  originals: Map<string, Row>,
): Promise<void> {
  const changed: Row[] = [...ledger[collection].values()].filter(
    record => record !== originals.get(record.id),
  );
  if (changed.length === 0) {
    return;
  }
  const { nature, recent } = collectionEntry(collection);
  const stamps = nature === 'versioned' && ledger.stamps[collection];
  const rows = changed.map(record =>
    Object.assign(
      toStored(collection, record),
      { seq: writer.nextSeq(collection) },
      stamps && { stamps: JSON.stringify(stamps.get(record.id) ?? {}) },
      recent && { recent: Number(reachesDevices(collection, record)) },
      collection === 'commands' && {
        zoneId: ledger.assets.get(String(record.assetId))?.zoneId ?? null,
      },
      Array.isArray(record.points) && lineExtent(record.points),
    ),
  );
  // Leaving the other columns alone spares their indexes.
  const revisions = changed.flatMap(after => {
    const before = originals.get(after.id);
    return before ? { before, after } : [];
  });
  const revisedFields: string[] = fieldsOf(collection).filter(field =>
    revisions.some(({ before, after }) => before[field] !== after[field]),
  );
  await writer.insertRows(collection, rows as Tables[Collection][], [
    ...revisedFields,
    ...(revisedFields.includes('points') ? extentColumns : []),
    ...(stamps ? ['stamps', 'seq'] : []),
  ]);
  await keepRecent(writer, collection, changed);
  await expectPhotos(writer, changed);
}

/** Stores every row of the ledger that is not among the originals. */
export async function saveChanges(
  writer: Writer,
  ledger: Ledger,
  originals: Originals,
): Promise<void> {
  for (const collection of writtenCollections) {
    await saveCollection(writer, ledger, collection, originals[collection]);
  }
}
