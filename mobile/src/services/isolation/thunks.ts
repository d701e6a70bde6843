import type { Asset } from '@waterops/domain';
import type { SqlRunner } from '../database';
import { selectUser } from '../session';
import { tablesChanged } from '../state';
import type { AppThunk } from '../state';
import { readIsolations } from './records';
import type { Isolation, IsolationStage } from './records';

/** The isolation's id, or null if nothing could be saved. */
export type IsolationSave = AppThunk<Promise<string | null>>;

interface Own {
  userId: string;
  saved: Isolation[];
}

/** The committer reports the cause of a failure. */
function commitOwn(
  work: (sql: SqlRunner, own: Own) => Promise<string>,
): IsolationSave {
  return (_dispatch, getState, { commitAs }) => {
    const userId = selectUser(getState())?.id ?? '';
    return commitAs(userId, async transaction => {
      const saved = await readIsolations(transaction, userId);
      transaction.publish(tablesChanged(['isolations']));
      return work(transaction, { userId, saved });
    }).catch(() => null);
  };
}

function revise(
  id: string,
  change: (isolation: Isolation, all: Isolation[]) => Partial<Isolation>,
): IsolationSave {
  return commitOwn(async (sql, { saved }) => {
    await sql.execute(
      saved
        .filter(isolation => isolation.id === id)
        .map(isolation => ({
          sql: 'UPDATE isolations SET json = ? WHERE id = ?',
          params: [
            JSON.stringify({ ...isolation, ...change(isolation, saved) }),
            id,
          ],
        })),
    );
    return id;
  });
}

export function startIsolation(
  burst: Pick<Isolation, 'lineId' | 'lineCode' | 'at'>,
): IsolationSave {
  return (dispatch, _getState, { newId, serverClock }) =>
    dispatch(
      commitOwn(async (sql, { userId }) => {
        const isolation: Isolation = {
          ...burst,
          id: newId(),
          startedAt: new Date(serverClock.now()).toISOString(),
          stage: 'closing',
          stuck: [],
          before: {},
        };
        await sql.execute([
          {
            sql: 'INSERT INTO isolations (id, userId, json) VALUES (?, ?, ?)',
            params: [isolation.id, userId, JSON.stringify(isolation)],
          },
        ]);
        return isolation.id;
      }),
    );
}

/** A valve that the user closed for an earlier isolation does not pass for one that is kept closed. */
export function noteStatuses(
  id: string,
  assets: readonly Asset[],
): IsolationSave {
  return revise(id, ({ before }, all) => ({
    before: {
      ...Object.fromEntries(
        assets.map(asset => [
          asset.id,
          all.map(other => other.before[asset.id]).find(Boolean) ??
            asset.status,
        ]),
      ),
      ...before,
    },
  }));
}

export function setStuck(
  id: string,
  valveId: string,
  isStuck: boolean,
): IsolationSave {
  return revise(id, ({ stuck }) => ({
    stuck: stuck
      .filter(other => other !== valveId)
      .concat(isStuck ? valveId : []),
  }));
}

export function setStage(id: string, stage: IsolationStage): IsolationSave {
  return revise(id, () => ({ stage }));
}

export function finishIsolation(id: string): IsolationSave {
  return commitOwn(async (sql, { userId }) => {
    await sql.execute([
      {
        sql: 'DELETE FROM isolations WHERE id = ? AND userId = ?',
        params: [id, userId],
      },
    ]);
    return id;
  });
}
