import { addColumns } from './steps';

export const keptItemsSchema: readonly string[] = [
  ...addColumns(
    ['outbox'],
    ['lostAt TEXT', 'earlierOutcome TEXT', 'late INTEGER NOT NULL DEFAULT 0'],
  ),
  `CREATE TABLE keptItems (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    userId TEXT NOT NULL,
    kind TEXT NOT NULL,
    payload TEXT NOT NULL,
    madeAt TEXT NOT NULL,
    subjectId TEXT NOT NULL,
    subjectCode TEXT NOT NULL,
    reportTitle TEXT,
    earlierOutcome TEXT NOT NULL,
    keptAt INTEGER NOT NULL
  )`,
  ...addColumns(['commands', 'pendingCommands'], ['duplicateOf TEXT']),
  "DELETE FROM commands WHERE rejectDetail IN ('wrong_action', 'retired')",
];
