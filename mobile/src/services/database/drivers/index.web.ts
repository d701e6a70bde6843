import type { Cell } from '@waterops/domain';
import { wrap } from 'comlink';
import type { SqlDriver } from '../types';
import { DatabaseUnavailableError } from './DatabaseUnavailableError';
import { holdLock } from './holdLock';
import type { WorkerDatabase } from './sqliteWorker';

export { DatabaseUnavailableError };

/** On a reload, the page that is leaving may hold the lock a moment longer. */
const HANDOVER_MS = 3000;

async function claimForThisTab(): Promise<() => void> {
  if (!window.isSecureContext) {
    throw new DatabaseUnavailableError('insecurePage');
  }
  const signal = AbortSignal.timeout(HANDOVER_MS);
  try {
    return await holdLock('waterops-tab', { signal });
  } catch (error) {
    throw signal.aborted ? new DatabaseUnavailableError('otherTab') : error;
  }
}

async function connect(): Promise<SqlDriver> {
  const releaseTab = await claimForThisTab();
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url));
  const database = wrap<WorkerDatabase>(worker);
  const stop = (): void => {
    worker.terminate();
    releaseTab();
  };

  try {
    await new Promise((resolve, reject) => {
      worker.onerror = () => reject(new Error('The database did not load.'));
      database.open().then(resolve, reject);
    });
  } catch (error) {
    stop();
    throw error;
  }

  // A stopped worker never answers.
  let isClosed = false;
  const whileOpen = async <Result>(
    call: () => Promise<Result>,
  ): Promise<Result> => {
    if (isClosed) {
      throw new Error('The database is closed.');
    }
    return call();
  };

  return {
    query: <Row>(sql: string, params?: readonly Cell[]) =>
      whileOpen(() => database.query(sql, params) as Promise<Row[]>),
    execute: statements => whileOpen(() => database.execute(statements)),
    close: () =>
      whileOpen(() => {
        isClosed = true;
        return database.close().finally(stop);
      }),
  };
}

let opening: Promise<SqlDriver> | undefined;

/** Lets SQLite load in its worker while the page is still loading the app. */
export function beginOpeningDriver(): void {
  opening = connect();
  // A failure is told to whoever asks for the driver.
  opening.catch(() => undefined);
}

export function openDriver(): Promise<SqlDriver> {
  const driver = opening ?? connect();
  opening = undefined;
  return driver;
}
