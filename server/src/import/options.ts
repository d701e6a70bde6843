import type { DiameterUnit } from '@waterops/domain';

export const importKinds = ['valve', 'well', 'line', 'zone'] as const;

/** The fields whose words `--value` can explain. */
export const wordFields = [
  'zone',
  'status',
  'diameter',
  'kind',
  'normal',
  'turns',
  'closes',
  'inlet',
] as const;

export const mappableFields = [
  'code',
  'key',
  'name',
  'lat',
  'lng',
  'geometry',
  'note',
  ...wordFields,
] as const;

export type ImportKind = (typeof importKinds)[number];
export type WordField = (typeof wordFields)[number];
export type MappableField = (typeof mappableFields)[number];

export interface ImportOptions {
  as: ImportKind;
  zone?: string;
  defaultZone?: string;
  /** An empty column name leaves the field unread. */
  map?: Partial<Record<MappableField, string>>;
  value?: [field: WordField, text: string, meaning: string][];
  where?: [column: string, value: string][];
  omit?: string[];
  codePrefix?: string;
  crs?: string;
  encoding?: string;
  layer?: string;
  diameterUnit?: DiameterUnit;
  allowFar?: boolean;
  overwrite?: boolean;
  skipInvalid?: boolean;
  dryRun?: boolean;
}

export const importLimits = {
  /** For the formats that are held in memory whole. */
  fileMegabytes: 100,
  unzippedMegabytes: 250,
  /** For the formats that GDAL reads. A shapefile pads every cell to its column's width. */
  datasetMegabytes: 500,
  rows: 500_000,
  distanceKm: 100,
  linkMetres: 20,
  /** Every phone downloads each zone's outline. */
  zonePoints: 50_000,
} as const;
