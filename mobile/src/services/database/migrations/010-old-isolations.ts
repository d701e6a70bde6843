import { LIST, queryList } from '../statements';
import type { SqlRunner, Statement } from '../types';

/** As the first release kept it, on one device. */
interface OldIsolation {
  id: string;
  lineId: string;
  lineCode: string;
  at: { lat: number; lng: number };
  startedAt: string;
  stage: 'closing' | 'reopening';
  stuck: string[];
  /** Each asset's status when it was first listed. */
  before: Record<string, string>;
}

interface Standing {
  id: string;
  status: string;
  statusAt: string | null;
}

const isShut = (status: string): boolean =>
  status === 'closed' || status === 'stopped';

/** The id of the second item, which must be a UUID too. */
function nextId(id: string): string {
  return `${id[0] === '0' ? '1' : '0'}${id.slice(1)}`;
}

/**
 * The job starts when the isolation did, so the commands since then count for it. What
 * was closed beforehand is listed by a later update, so that the crew is asked about it.
 */
function itemsFor(
  userId: string,
  old: OldIsolation,
  assets: readonly Standing[],
): Statement[] {
  const { id, lineId, lineCode, at, startedAt, stage, stuck, before } = old;
  const marked = (mark: string, some: readonly Standing[]): object[] =>
    some.map(asset => ({ assetId: asset.id, mark }));
  const item = (
    itemId: string,
    kind: string,
    payload: { createdAt: string },
  ): Statement => ({
    sql: `INSERT INTO outbox (id, userId, kind, payload, madeAt, subjectId,
      subjectCode, reportTitle) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [
      itemId,
      userId,
      kind,
      JSON.stringify(payload),
      payload.createdAt,
      id,
      lineCode,
      lineCode,
    ],
  });

  const wereOpen = assets.filter(asset => !isShut(before[asset.id]));
  const job = {
    type: 'isolation',
    lineId,
    ...at,
    marks: marked('listed', wereOpen),
    createdAt: startedAt,
  };
  const times = [startedAt, ...assets.flatMap(asset => asset.statusAt ?? [])];
  const update = {
    jobId: id,
    stage: stage === 'reopening' ? stage : undefined,
    marks: [
      ...marked(
        'listed',
        assets.filter(asset => isShut(before[asset.id])),
      ),
      // These were shut for an earlier isolation of the same user's.
      ...marked(
        'claimed',
        wereOpen.filter(
          one => isShut(one.status) && (one.statusAt ?? '') < startedAt,
        ),
      ),
      ...marked(
        'stuck',
        assets.filter(asset => stuck.includes(asset.id)),
      ),
    ],
    createdAt: new Date(Math.max(...times.map(Date.parse)) + 1).toISOString(),
  };
  return [
    item(id, 'job', job),
    ...(update.stage || update.marks.length > 0
      ? [item(nextId(id), 'jobUpdate', update)]
      : []),
  ];
}

/** Each waits in the outbox of the user who made it. */
export async function queueIsolationsAsJobs(sql: SqlRunner): Promise<void> {
  const rows = await sql.query<{ userId: string; json: string }>(
    'SELECT userId, json FROM isolations ORDER BY rowid',
  );
  for (const { userId, json } of rows) {
    const old: OldIsolation = JSON.parse(json);
    const shown = new Map<string, Standing>();
    for (const table of ['assets', 'pendingAssets']) {
      const found = await queryList<Standing>(
        sql,
        `SELECT id, status, statusAt FROM ${table} WHERE id IN ${LIST}`,
        Object.keys(old.before),
      );
      found.forEach(asset => shown.set(asset.id, asset));
    }
    await sql.execute([
      ...itemsFor(userId, old, [...shown.values()]),
      // Has the app lay all unsent work over the server's rows afresh.
      {
        sql: "INSERT OR REPLACE INTO meta VALUES ('subjectsAreEntangled', 'true')",
      },
    ]);
  }
}
