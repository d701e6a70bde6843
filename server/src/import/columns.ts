import {
  findHeading,
  headerScorer,
  missingColumn,
  namedColumn,
} from './headings';
import type { HeaderScorer } from './headings';
import type { ImportKind, ImportOptions, MappableField } from './options';
import type { Source } from './readers/source';
import { findKindColumn } from './rows/kindColumn';
import { ID_SPELLINGS, usualSpellings, ZONE_NAME_SPELLINGS } from './spellings';
import type { Field } from './spellings';

export type Columns = Partial<Record<Field, number>>;

const recordFields: Field[] = [
  'code',
  'key',
  'zone',
  'geometry',
  'diameter',
  'retired',
];
const assetFields: Field[] = [
  ...recordFields,
  ...(['name', 'status', 'normal', 'lat', 'lng', 'type'] as const),
  ...(['kind', 'kindLabel', 'turns', 'closes', 'note'] as const),
];

const fieldsByKind: Record<ImportKind, Field[]> = {
  valve: assetFields,
  well: assetFields,
  line: [...recordFields, 'inlet'],
  zone: ['code', 'zone', 'id', 'name', 'geometry'],
};

/** One column may serve all of these. Any other field has its column to itself. */
const IDENTIFIERS: Field[] = ['code', 'key', 'name', 'zone'];
const SHAPEFILE_HEADING_LENGTH = 10;
/** Cut short, these could be the direction to open, or the number of anything. */
const NOT_WHEN_CUT = /^(direction_to|clockwise_to|number_of)/;

function spellingsOf(
  field: Field,
  { as: kind, map = {} }: ImportOptions,
): string[] {
  const mapped = map[field as MappableField];
  if (mapped !== undefined) {
    return mapped ? [mapped] : [];
  }
  const more = kind === 'zone' && field === 'name' ? ZONE_NAME_SPELLINGS : [];
  return [...usualSpellings[field], ...more];
}

function cutShort(spellings: readonly string[]): string[] {
  return spellings
    .filter(spelling => /^\w+$/.test(spelling) && !NOT_WHEN_CUT.test(spelling))
    .flatMap(spelling => [spelling, spelling.replaceAll('_', '')])
    .map(spelling => spelling.slice(0, SHAPEFILE_HEADING_LENGTH));
}

export function importScorer(options: ImportOptions): HeaderScorer {
  return headerScorer(
    fieldsByKind[options.as].map(field => spellingsOf(field, options)),
  );
}

function columnsByHeading(
  { columns: headings, spatial }: Source,
  options: ImportOptions,
): Columns {
  const { map = {} } = options;
  const columns: Columns = {};
  const free = [...headings];
  // A feature's own geometry outranks any coordinates among its columns.
  const usesOwnGeometry = spatial && !(map.geometry || map.lat || map.lng);
  const fields = fieldsByKind[options.as].filter(
    field => !(usesOwnGeometry && ['geometry', 'lat', 'lng'].includes(field)),
  );
  for (const field of fields) {
    const mapped = map[field as MappableField];
    const column = mapped
      ? namedColumn(headings, mapped, `--map ${field}=`)
      : undefined;
    columns[field] = column;
    if (column !== undefined && !IDENTIFIERS.includes(field)) {
      free[column] = '';
    }
  }
  for (const field of fields) {
    const spellings = spellingsOf(field, options);
    columns[field] ??= findHeading(free, [
      ...spellings,
      ...cutShort(spellings),
    ]);
  }
  return columns;
}

function zoneColumns(columns: Columns, { map }: ImportOptions): Columns {
  const { zone, id, ...others } = columns;
  const mappedId = map?.zone ? zone : undefined;
  const zoneId = zone === columns.name ? undefined : zone;
  return {
    ...others,
    code: mappedId ?? columns.code ?? zoneId ?? id ?? columns.name,
  };
}

function idColumn({
  columns,
  rowIdColumn,
  keyColumn = '',
}: Source): number | undefined {
  return findHeading(
    columns.map(heading => (heading === rowIdColumn ? '' : heading)),
    [...ID_SPELLINGS, keyColumn],
  );
}

export function findColumns(source: Source, options: ImportOptions): Columns {
  const { as: kind, map = {} } = options;
  const found = columnsByHeading(source, options);
  const columns = kind === 'zone' ? zoneColumns(found, options) : found;
  if (kind !== 'zone' && columns.code === undefined && map.key === undefined) {
    columns.key ??= idColumn(source);
  }
  if (columns.code === undefined && columns.key === undefined) {
    const orKey =
      kind === 'zone' ? '' : ', or --map key=COLUMN for an id of any shape';
    throw missingColumn(
      'the code',
      source.columns,
      `Use --map code=COLUMN${orKey}.`,
    );
  }
  if (kind === 'valve' && map.kind === undefined) {
    columns.kind ??= findKindColumn(source, columns, options);
  }
  return columns;
}
