import { statfs } from 'node:fs/promises';
import type { Store, StoreLocation, Writer } from './types';

const LEAST_FREE_BYTES = 1024 * 1024;
/** A server that is not ready may be sent no write that could clear its fault. */
const FAULT_STANDS_MS = 60_000;

const FULL = 'The data disk is full.';

/** By SQLite's and PostgreSQL's error codes. */
const faults: [code: RegExp, cause: string][] = [
  [/^(SQLITE_FULL|53100)/, FULL],
  [/^(SQLITE_IOERR|58030)/, 'The data disk is full or failing.'],
  [/^(SQLITE_READONLY|25006)/, 'The database is read-only.'],
];

/** Knows why a database that still answers reads cannot be written to. */
export class StorageWatch {
  private latest?: { cause: string; at: number };

  constructor(private readonly location: StoreLocation) {}

  private readonly noteAndRethrow = (error: unknown): never => {
    const fault = faults.find(([code]) => code.test(Object(error).code));
    if (fault) {
      this.latest = { cause: fault[1], at: performance.now() };
    }
    throw error;
  };

  /** Runs a write. A storage error in it sets the fault, and a change stored without one clears it. */
  async observe<T>(
    write: Store['write'],
    work: (writer: Writer) => Promise<T>,
  ): Promise<T> {
    let isSound = false;
    const result = await write(async writer => {
      const [faultBefore, headBefore] = [this.latest, writer.counter.head];
      // The outbox goes on past an item that could not be stored.
      const insertRows: Writer['insertRows'] = (...args) =>
        writer.insertRows(...args).catch(this.noteAndRethrow);
      const done = await work({ ...writer, insertRows });
      isSound = this.latest === faultBefore && writer.counter.head > headBefore;
      return done;
    }).catch(this.noteAndRethrow);
    if (isSound) {
      this.latest = undefined;
    }
    return result;
  }

  async fault(): Promise<string | undefined> {
    if ('file' in this.location) {
      const { bavail, bsize } = await statfs(this.location.file);
      if (bavail * bsize < LEAST_FREE_BYTES) {
        // That explains the failed writes, so freeing space is enough to be ready again.
        this.latest = undefined;
        return FULL;
      }
    }
    const { latest } = this;
    return latest && performance.now() - latest.at < FAULT_STANDS_MS
      ? latest.cause
      : undefined;
  }
}
