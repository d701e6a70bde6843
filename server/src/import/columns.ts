import { foldForSearch } from '@waterops/domain';
import type { ImportKind, ImportOptions, MappableField } from './options';
import { listed, quoted } from './problems';

/** Beside the mappable fields, those that an export or a list of zones has. */
export type Field = MappableField | 'id' | 'type' | 'retired';
export type Columns = Partial<Record<Field, number>>;

/** Most telling first. Case, spaces and punctuation do not count. */
const usualSpellings: Record<Field, string> = {
  code: 'code asset_code valve_code well_code line_code pipe_code zone_code الرمز رمز الكود كود',
  name: 'name asset_name valve_name well_name zone_name الاسم اسم',
  zone: 'zone zone_id zone_code zone_name المنطقة منطقة',
  status: 'status valve_status well_status الحالة حالة',
  lat: 'lat latitude lat_dd خط_العرض دائرة_العرض y northing point_y y_coord',
  lng: 'lng lon long longitude lon_dd long_dd خط_الطول x easting point_x x_coord',
  geometry: 'geometry wkt wkt_geom geom the_geom',
  diameter:
    'diameter diameter_mm diam dia dn pipe_size pipe_diameter القطر قطر',
  id: 'id',
  type: 'type',
  retired: 'retired',
};

const assetFields: Field[] = [
  'code',
  'name',
  'zone',
  'status',
  'lat',
  'lng',
  'geometry',
  'type',
  'retired',
];

const fieldsByKind: Record<ImportKind, Field[]> = {
  valve: assetFields,
  well: assetFields,
  line: ['code', 'zone', 'geometry', 'diameter', 'retired'],
  zone: ['code', 'zone', 'id', 'name', 'geometry'],
};

function columnKey(name: string): string {
  return foldForSearch(name.normalize('NFKC')).replace(/[^\p{L}\p{N}]/gu, '');
}

function keysOf(field: Field, { map = {} }: ImportOptions): string[] {
  const mapped = map[field as MappableField];
  return (mapped ? [mapped] : usualSpellings[field].split(' ')).map(columnKey);
}

/** Counts the fields that a row names, which tells the header from a title or data. */
export function headerScorer(
  options: ImportOptions,
): (cells: readonly string[]) => number {
  const wanted = fieldsByKind[options.as].map(field => keysOf(field, options));
  return cells => {
    const keys = new Set(cells.map(columnKey));
    return wanted.filter(spellings => spellings.some(key => keys.has(key)))
      .length;
  };
}

function indexOfKey(names: readonly string[], key: string): number | undefined {
  const matches = names.filter(name => name && columnKey(name) === key);
  if (matches.length > 1) {
    throw new Error(
      `The columns ${listed(matches)} have the same name. Rename or remove all but one.`,
    );
  }
  return matches.length === 1 ? names.indexOf(matches[0]) : undefined;
}

export function missingColumn(
  what: string,
  names: readonly string[],
  fix: string,
): Error {
  return new Error(
    `No column for ${what} was found. The file's columns are: ${listed(names) || 'none'}. ${fix}`,
  );
}

/** The column that an option names: in its exact spelling, or else in any. */
export function namedColumn(
  names: readonly string[],
  name: string,
  option: string,
): number {
  const exact = names.filter(other => other === name).length === 1;
  const index = exact
    ? names.indexOf(name)
    : indexOfKey(names, columnKey(name));
  if (index === undefined) {
    throw missingColumn(quoted(name), names, `Give ${option} one of those.`);
  }
  return index;
}

export function findColumns(
  names: readonly string[],
  options: ImportOptions,
): Columns {
  const columns: Columns = {};
  for (const field of fieldsByKind[options.as]) {
    const mapped = options.map?.[field as MappableField];
    if (mapped) {
      columns[field] = namedColumn(names, mapped, `--map ${field}=`);
      continue;
    }
    for (const key of keysOf(field, options)) {
      columns[field] ??= indexOfKey(names, key);
    }
  }
  return columns;
}
