export const exportSubjects = [
  'assets',
  'lines',
  'reports',
  'commands',
] as const;
export const exportFormats = ['csv', 'geojson'] as const;

export type ExportSubject = (typeof exportSubjects)[number];
export type ExportFormat = (typeof exportFormats)[number];
