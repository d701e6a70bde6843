import type { Store, UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { ApiFailure, failureKind } from '../api/failure';
import { selectUser } from '../state/sessionSlice';
import { storageChecked } from '../state/syncSlice';
import type { PlatformPorts } from '../state/ports';
import type { Committer, EngineState, Work } from '../state/types';

export type StoreAccess = Pick<Store<EngineState>, 'dispatch' | 'getState'>;

/** Memory changes only after a commit, and before the next transaction begins. */
export function createCommitter(
  { database, crashReporter }: PlatformPorts,
  store: StoreAccess,
): Committer {
  const turn = new Mutex();

  function noteFault(storageFault: boolean): void {
    if (store.getState().sync.storageFault !== storageFault) {
      store.dispatch(storageChecked(storageFault));
    }
  }

  async function run<Result>(work: Work<Result>): Promise<Result> {
    const published: UnknownAction[] = [];
    const result = await database
      .transaction(sql =>
        work({
          query: (text, params) => sql.query(text, params),
          execute: statements => sql.execute(statements),
          publish: action => published.push(action),
        }),
      )
      .catch(error => {
        if (!failureKind(error)) {
          crashReporter.record(error);
          noteFault(true);
        }
        throw error;
      });
    // Clear the warning only after a real write. A transaction that published
    // no action may have only read, which works even on a full disk.
    if (published.length > 0) {
      noteFault(false);
    }
    published.forEach(action => store.dispatch(action));
    return result;
  }

  return {
    commit: work => turn.runExclusive(() => run(work)),
    commitAs: (userId, work) =>
      turn.runExclusive(() =>
        selectUser(store.getState())?.id === userId
          ? run(work)
          : Promise.reject(new ApiFailure('unauthorised')),
      ),
  };
}
