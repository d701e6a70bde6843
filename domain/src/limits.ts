const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Every stated limit, so that forms, the server and the command line agree. */
export const limits = {
  codeMin: 2,
  codeMax: 20,
  nameMax: 120,
  zoneIdMax: 64,
  noteMax: 500,
  titleMin: 3,
  titleMax: 120,
  descriptionMax: 2_000,
  updateMax: 1_000,
  linePointsMin: 2,
  linePointsMax: 10_000,
  diameterMaxMm: 10_000,
  turnsMax: 2_000,
  attributeCountMax: 255,
  attributeTextMax: 2_000,
  attributesLengthMax: 16_000,
  photosPerItem: 5,
  photoBytes: 1024 * 1024,
  nearbyReportMetres: 50,
  batchItems: 1_000,
  batchBytes: 8 * 1024 * 1024,
  recentCommands: 10,
  recentChecks: 3,
  clockSkewMs: 10 * MINUTE_MS,
  offlineSessionMs: 7 * DAY_MS,
  keptItemsMs: 35 * DAY_MS,
  missingSubjectMs: 7 * DAY_MS,
} as const;
