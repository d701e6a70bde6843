/** A user has a few at most, so nothing is indexed. */
export const isolationsSchema: readonly string[] = [
  `CREATE TABLE isolations (
    id TEXT PRIMARY KEY NOT NULL,
    userId TEXT NOT NULL,
    json TEXT NOT NULL
  )`,
];
