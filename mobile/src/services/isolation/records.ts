import type { AssetStatus, Point } from '@waterops/domain';
import type { SqlRunner } from '../database';

export type IsolationStage = 'closing' | 'reopening';

/** What the user chose and found. The section is traced afresh, so it follows the network. */
export interface Isolation {
  id: string;
  lineId: string;
  lineCode: string;
  at: Point;
  startedAt: string;
  stage: IsolationStage;
  /** The ids of valves that the crew cannot close. */
  stuck: string[];
  /** The status of each valve and well when it was first listed, by id. */
  before: Record<string, AssetStatus | undefined>;
}

/** Oldest first. */
export async function readIsolations(
  db: Pick<SqlRunner, 'query'>,
  userId: string,
): Promise<Isolation[]> {
  const rows = await db.query<{ json: string }>(
    'SELECT json FROM isolations WHERE userId = ? ORDER BY rowid',
    [userId],
  );
  return rows.map(({ json }) => JSON.parse(json));
}
