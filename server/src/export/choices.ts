export const exportSubjects = [
  'assets',
  'lines',
  'reports',
  'commands',
] as const;
export const exportFormats = ['csv', 'geojson'] as const;

export type ExportSubject = (typeof exportSubjects)[number];
export type ExportFormat = (typeof exportFormats)[number];

export interface ExportOptions {
  format: ExportFormat;
  /** The first and last time to include. */
  from?: string;
  to?: string;
}

/** In a table each attribute has a column, with this before its heading so that it is not taken for a field. */
export const ATTRIBUTE_PREFIX = 'attributes.';
