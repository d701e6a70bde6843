import { foldForSearch } from '@waterops/domain';
import type { ImportKind, ImportOptions, MappableField } from './options';
import { listed, quoted } from './problems';

/** Beside the mappable fields, those that an export or a list of zones has. */
export type Field = MappableField | 'id' | 'type' | 'retired';
export type Columns = Partial<Record<Field, number>>;

/** Most telling first. Case, spaces and punctuation do not count. */
const usualSpellings: Record<Field, string> = {
  code: 'code asset_code valve_code well_code line_code pipe_code الرمز رمز الكود كود رمز_المحبس رمز_الصمام رمز_البئر رمز_الخط',
  name: 'name asset_name valve_name well_name الاسم اسم اسم_المحبس اسم_الصمام اسم_البئر',
  zone: 'zone zone_id zone_code zone_name المنطقة منطقة رمز_المنطقة اسم_المنطقة',
  status:
    'status valve_status well_status الحالة حالة حالة_المحبس حالة_الصمام حالة_البئر',
  lat: 'lat latitude lat_dd latitude_dd latitude_deg خط_العرض دائرة_العرض y northing point_y y_coord',
  lng: 'lng lon long longitude lon_dd long_dd longitude_dd longitude_deg خط_الطول x easting point_x x_coord',
  geometry: 'geometry wkt wkt_geom geom the_geom',
  diameter:
    'diameter diameter_mm diam diam_mm dia dia_mm dn pipe_size pipe_diameter pipe_diam القطر قطر القطر_مم diameter_in diameter_inches diam_in القطر_بوصة',
  id: 'id',
  type: 'type',
  retired: 'retired',
};

/** In any other file these columns say where a row lies, not what it is called. */
const ZONE_NAME_SPELLINGS = ['zone_name', 'اسم_المنطقة'];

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

function keysOf(field: Field, { as: kind, map = {} }: ImportOptions): string[] {
  const mapped = map[field as MappableField];
  if (mapped !== undefined) {
    return mapped ? [columnKey(mapped)] : [];
  }
  const more = kind === 'zone' && field === 'name' ? ZONE_NAME_SPELLINGS : [];
  return [...usualSpellings[field].split(' '), ...more].map(columnKey);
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
      `The columns ${listed(matches)} have the same name. Choose one with --map, or rename the others.`,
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
