import type { Step } from './steps';

export const draftsSchema: readonly Step[] = [
  `CREATE TABLE drafts (
    userId TEXT NOT NULL,
    key TEXT NOT NULL,
    json TEXT NOT NULL,
    route TEXT,
    PRIMARY KEY (userId, key)
  )`,
];
