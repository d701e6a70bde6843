import { Mutex } from 'async-mutex';
import { serverUrl } from '../../config';
import { crashReporter } from '../../services/crash';
import { NewerDatabaseError } from '../../services/database';
import { DatabaseUnavailableError } from '../../services/database/drivers';
import {
  connectivity,
  disk,
  foreground,
  newId,
  vault,
} from '../../services/device';
import { createEngine } from '../../services/engine';
import type { Engine } from '../../services/engine';
import { openDatabaseFile } from './databaseFile';
import type { OpenFile } from './databaseFile';
import { restoreLanguage } from './language';

export type StartFault =
  DatabaseUnavailableError['reason'] | 'newerDatabase' | 'storage';

export type Start =
  | (Omit<Engine & OpenFile, 'stop' | 'database'> & {
      ok: true;
      stop(): Promise<void>;
    })
  | { ok: false; fault: StartFault };

// Android may rebuild the app's screen while the last one is still closing their one connection.
const running = new Mutex();

function faultOf(error: unknown): StartFault {
  if (error instanceof DatabaseUnavailableError) {
    return error.reason;
  }
  crashReporter.record(error);
  return error instanceof NewerDatabaseError ? 'newerDatabase' : 'storage';
}

/** Joins the sync engine to this platform's database, network and keystore. */
export async function startApp(): Promise<Start> {
  const release = await running.acquire();
  try {
    await restoreLanguage();
    const { database, ...file } = await openDatabaseFile();
    // Not awaited: a browser may put the question to its user.
    disk.keepData().catch(crashReporter.record);
    const engine = createEngine({
      database,
      serverUrl,
      connectivity,
      foreground,
      vault,
      crashReporter,
      newId,
    });
    return {
      ...engine,
      ...file,
      ok: true,
      stop: () => {
        engine.stop();
        return database.close().finally(release);
      },
    };
  } catch (error) {
    release();
    return { ok: false, fault: faultOf(error) };
  }
}
