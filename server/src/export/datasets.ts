import { collectionEntry, fieldsOf } from '@waterops/domain';
import type { Cell, Collection } from '@waterops/domain';
import type { LineString, Point } from 'geojson';
import { sql } from 'kysely';
import { fromCollection } from '../store/records';
import type { Reader } from '../store/types';
import type { ExportOptions, ExportSubject } from './choices';

interface ExportRow {
  properties: Record<string, unknown>;
  geometry: Point | LineString;
}

interface Dataset {
  collection: Collection;
  /** A unique, indexed column to page by. */
  order: 'code' | 'seq';
  /** The time that `--from` and `--to` go by. */
  time: string;
  /** Each column that holds a user's id gets another with their name. */
  people: string[];
  /** Other tables, each with the column that holds its id. */
  joins: Record<string, string>;
  /** Columns from those tables. The first that has a value is taken. */
  joined: Record<string, string[]>;
}

const PAGE_SIZE = 500;

const network = {
  order: 'code',
  time: 'updatedAt',
  joins: { importedRows: 'id' },
  joined: { key: ['importedRows.key'] },
} satisfies Partial<Dataset>;

const datasets: Record<ExportSubject, Dataset> = {
  assets: { ...network, collection: 'assets', people: ['statusBy'] },
  lines: { ...network, collection: 'waterLines', people: [] },
  reports: {
    collection: 'reports',
    order: 'seq',
    time: 'createdAt',
    people: ['createdBy', 'assigneeId'],
    joins: { assets: 'assetId', waterLines: 'lineId' },
    joined: {
      assetCode: ['assets.code'],
      lineCode: ['waterLines.code'],
      zoneId: ['assets.zoneId', 'waterLines.zoneId'],
      lat: ['reports.lat', 'assets.lat'],
      lng: ['reports.lng', 'assets.lng'],
    },
  },
  commands: {
    collection: 'commands',
    order: 'seq',
    time: 'issuedAt',
    people: ['issuedBy'],
    joins: { assets: 'assetId' },
    joined: {
      assetCode: ['assets.code'],
      zoneId: ['assets.zoneId'],
      lat: ['assets.lat'],
      lng: ['assets.lng'],
    },
  },
};

/** Column names, each with the SQL references that fill it. */
function referencesOf({
  collection,
  people,
  joined,
}: Dataset): Record<string, string[]> {
  const fields: readonly string[] = fieldsOf(collection);
  const references: Record<string, string[]> = {};
  for (const field of fields) {
    const stem = field.replace(/Id$/, '');
    references[field] = [`${collection}.${field}`];
    if (people.includes(field)) {
      references[`${stem}Name`] = [`${field}User.fullName`];
    }
    if (`${stem}Code` in joined) {
      references[`${stem}Code`] = joined[`${stem}Code`];
    }
  }
  return { ...references, ...joined };
}

/** Without a line's points, which are its geometry, and the attributes, which vary. */
export function columnsOf(subject: ExportSubject): string[] {
  return Object.keys(referencesOf(datasets[subject])).filter(
    column => column !== 'points' && column !== 'attributes',
  );
}

export async function attributeHeadings(
  { db }: Reader,
  subject: ExportSubject,
): Promise<string[]> {
  const { collection } = datasets[subject];
  if (!('attributes' in collectionEntry(collection).codecs)) {
    return [];
  }
  const { rows } = await sql<{ key: string }>`
    select distinct key from ${sql.table(collection)}, json_each(json(attributes))
  `.execute(db);
  return rows.map(({ key }) => key).sort();
}

function toExportRow(
  collection: Collection,
  { points, ...stored }: Record<string, Cell>,
): ExportRow {
  const properties: ExportRow['properties'] = stored;
  for (const [field, codec] of Object.entries(
    collectionEntry(collection).codecs,
  )) {
    if (field in stored) {
      properties[field] = codec.decode(stored[field]);
    }
  }
  return {
    properties,
    geometry: points
      ? { type: 'LineString', coordinates: JSON.parse(String(points)) }
      : {
          type: 'Point',
          coordinates: [Number(stored.lng), Number(stored.lat)],
        },
  };
}

/** A page at a time, so that memory does not grow with the city. */
export async function* readPages(
  reader: Reader,
  subject: ExportSubject,
  { from, to }: ExportOptions,
): AsyncGenerator<ExportRow[]> {
  const dataset = datasets[subject];
  const { collection } = dataset;
  const key = `${collection}.${dataset.order}`;
  // An expression, or the database would follow an index on the time and sort the whole period for each page.
  const time = sql`(${sql.ref(`${collection}.${dataset.time}`)} || '')`;
  const joins = [
    ...Object.entries(dataset.joins).map(([table, field]) => [
      table,
      table,
      field,
    ]),
    ...dataset.people.map(person => ['users', `${person}User`, person]),
  ];
  let query = fromCollection(reader, collection);
  for (const [table, alias, field] of joins) {
    query = query.leftJoin(
      `${table} as ${alias}`,
      `${alias}.id`,
      `${collection}.${field}`,
    ) as typeof query;
  }
  const pageQuery = query
    .select(
      Object.entries(referencesOf(dataset)).map(([name, references]) =>
        sql`coalesce(${sql.join(references.map(sql.ref))}, null)`.as(name),
      ),
    )
    .select(`${key} as pageKey`)
    .$if(Boolean(from), all => all.where(time, '>=', from))
    .$if(Boolean(to), all => all.where(time, '<=', to))
    .orderBy(key)
    .limit(PAGE_SIZE)
    .$castTo<Record<string, Cell>>();

  let page = await pageQuery.execute();
  while (page.length > 0) {
    let lastKey: Cell = null;
    yield page.map(({ pageKey, ...stored }) => {
      lastKey = pageKey;
      return toExportRow(collection, stored);
    });
    page = await pageQuery.where(key, '>', lastKey).execute();
  }
}
