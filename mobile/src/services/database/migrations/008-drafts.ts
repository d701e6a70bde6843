import type { Step } from './steps';

export const draftsSchema: readonly Step[] = [
  `CREATE TABLE drafts (
    userId TEXT NOT NULL,
    key TEXT NOT NULL,
    json TEXT NOT NULL,
    route TEXT,
    isOnShow INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (userId, key)
  )`,
  // In the same transaction, so that an app killed just after Save does not offer to file it twice.
  `CREATE TRIGGER spend_drafts AFTER INSERT ON outbox WHEN NEW.earlierOutcome IS NULL BEGIN
    DELETE FROM drafts WHERE userId = NEW.userId AND isOnShow = 1;
  END`,
];
