export const importKinds = ['valve', 'well', 'line', 'zone'] as const;
export const diameterUnits = ['mm', 'in'] as const;
export const mappableFields = [
  'code',
  'name',
  'zone',
  'status',
  'lat',
  'lng',
  'geometry',
  'diameter',
] as const;

export type ImportKind = (typeof importKinds)[number];
export type DiameterUnit = (typeof diameterUnits)[number];
export type MappableField = (typeof mappableFields)[number];

export interface ImportOptions {
  as: ImportKind;
  zone?: string;
  defaultZone?: string;
  /** An empty column name leaves the field unread. */
  map?: Partial<Record<MappableField, string>>;
  where?: [column: string, value: string][];
  codePrefix?: string;
  crs?: string;
  encoding?: string;
  layer?: string;
  diameterUnit?: DiameterUnit;
  allowFar?: boolean;
  skipInvalid?: boolean;
  dryRun?: boolean;
}

export const importLimits = {
  fileMegabytes: 100,
  unzippedMegabytes: 250,
  rows: 500_000,
  distanceKm: 100,
} as const;
