import type { Cell } from '@waterops/domain';
import { wrap } from 'comlink';
import type { Remote } from 'comlink';
import type { SqlDriver } from '../types';
import { DatabaseUnavailableError } from './DatabaseUnavailableError';
import { holdLock } from './holdLock';
import type { WorkerFiles } from './sqliteWorker';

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

interface Host {
  files: Remote<WorkerFiles>;
  openCount: number;
  stop(): void;
}

/** One worker holds every file. A repair has two open at once. */
let hosting: Promise<Host> | undefined;

async function startWorker(): Promise<Host> {
  const releaseTab = await claimForThisTab();
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url));
  const files = wrap<WorkerFiles>(worker);
  const stop = (): void => {
    worker.terminate();
    releaseTab();
  };

  try {
    await new Promise((resolve, reject) => {
      worker.onerror = () => reject(new Error('The database did not load.'));
      files.start().then(resolve, reject);
    });
  } catch (error) {
    stop();
    throw error;
  }
  return { files, openCount: 0, stop };
}

/** Lets SQLite load in its worker while the page is still loading the app. */
export function beginOpeningDriver(): void {
  hosting = startWorker();
  // A failure is told to whoever asks for the driver.
  hosting.catch(() => undefined);
}

export async function openDriver(file = 1): Promise<SqlDriver> {
  const host = await (hosting ??= startWorker()).catch(error => {
    hosting = undefined;
    throw error;
  });
  const { files } = host;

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
  const close = (): Promise<void> => {
    isClosed = true;
    return files.close(file).finally(() => {
      host.openCount -= 1;
      if (host.openCount === 0) {
        hosting = undefined;
        host.stop();
      }
    });
  };

  host.openCount += 1;
  try {
    await files.open(file);
  } catch (error) {
    await close();
    throw error;
  }
  return {
    query: <Row>(sql: string, params?: readonly Cell[]) =>
      whileOpen(() => files.query(file, sql, params) as Promise<Row[]>),
    execute: statements => whileOpen(() => files.execute(file, statements)),
    close: () => whileOpen(close),
  };
}
