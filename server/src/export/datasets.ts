import { fieldsOf } from '@waterops/domain';
import type { Cell, Collection } from '@waterops/domain';
import type { LineString, Point } from 'geojson';
import { fromCollection } from '../store/records';
import type { Reader } from '../store/types';
import type { ExportSubject } from './choices';

type Value = Cell | boolean;

interface ExportRow {
  properties: Record<string, Value>;
  geometry: Point | LineString;
}

interface Dataset {
  collection: Collection;
  /** A unique, indexed column to page by. */
  order: 'code' | 'seq';
  /** Each column that holds a user's id gets another with their name. */
  people: string[];
}

const PAGE_SIZE = 500;
const FLAGS = ['retired', 'underMaintenance'];

const datasets: Record<ExportSubject, Dataset> = {
  assets: { collection: 'assets', order: 'code', people: ['statusBy'] },
  lines: { collection: 'waterLines', order: 'code', people: [] },
  reports: {
    collection: 'reports',
    order: 'seq',
    people: ['createdBy', 'assigneeId'],
  },
  commands: { collection: 'commands', order: 'seq', people: ['issuedBy'] },
};

const nameColumn = (person: string): string =>
  `${person.replace(/Id$/, '')}Name`;

/** Column names, each with the SQL reference that fills it. */
function referencesOf({ collection, people }: Dataset): Map<string, string> {
  const fields: string[] = fieldsOf(collection);
  const references = new Map<string, string>();
  for (const field of fields) {
    references.set(field, `${collection}.${field}`);
    if (people.includes(field)) {
      references.set(nameColumn(field), `${field}User.fullName`);
    }
    if (field === 'assetId') {
      references.set('assetCode', 'assets.code');
    }
  }
  if (references.has('assetId')) {
    for (const field of ['zoneId', 'lat', 'lng']) {
      references.set(field, `assets.${field}`);
    }
  }
  return references;
}

/** A line's points are left to its geometry. */
export function columnsOf(subject: ExportSubject): string[] {
  return [...referencesOf(datasets[subject]).keys()].filter(
    column => column !== 'points',
  );
}

function toExportRow({ points, ...stored }: Record<string, Cell>): ExportRow {
  const properties: Record<string, Value> = stored;
  for (const flag of FLAGS.filter(name => name in stored)) {
    properties[flag] = Boolean(stored[flag]);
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
): AsyncGenerator<ExportRow[]> {
  const dataset = datasets[subject];
  const references = referencesOf(dataset);
  const key = `${dataset.collection}.${dataset.order}`;
  let query = fromCollection(reader, dataset.collection);
  if (references.has('assetId')) {
    query = query.innerJoin('assets', 'assets.id', 'assetId') as typeof query;
  }
  for (const person of dataset.people) {
    query = query.leftJoin(
      `users as ${person}User`,
      `${person}User.id`,
      person,
    ) as typeof query;
  }
  const pageQuery = query
    .select([...references].map(([name, source]) => `${source} as ${name}`))
    .select(`${key} as pageKey`)
    .orderBy(key)
    .limit(PAGE_SIZE)
    .$castTo<Record<string, Cell>>();

  let page = await pageQuery.execute();
  while (page.length > 0) {
    let lastKey: Cell = null;
    yield page.map(({ pageKey, ...stored }) => {
      lastKey = pageKey;
      return toExportRow(stored);
    });
    page = await pageQuery.where(key, '>', lastKey).execute();
  }
}
