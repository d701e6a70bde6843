import type { FastifyBaseLogger } from 'fastify';
import { isoTime, MINUTE_MS } from '../clock';
import type { Clock } from '../clock';
import { clockBehindSince, recordClock } from '../store/clockRecord';
import { readCounter } from '../store/counter';
import type { Counter, Store } from '../store/types';

interface ClockWatch {
  /** Logs it, once, when the clock has fallen behind the database's record. */
  report(counter: Counter): void;
  stop(): Promise<void>;
}

/** Conflicts are settled by when the clock went back, so that is noted even while no one sends anything. */
export function watchClock(
  store: Store,
  clock: Clock,
  log: FastifyBaseLogger,
): ClockWatch {
  let isReported = false;

  function report({ clockBehindSince: since, latestTime }: Counter): void {
    if (since && !isReported) {
      log.warn(
        `The clock reads ${isoTime(clock())}, but the database holds work received at ${latestTime}. The clock is behind now, or was ahead then: check it.`,
      );
    }
    isReported = since !== null;
  }

  async function check(): Promise<void> {
    const counter = await readCounter(store);
    const now = isoTime(clock());
    const since = clockBehindSince(counter, now);
    report({ ...counter, clockBehindSince: since });
    if (since !== counter.clockBehindSince) {
      await store.write(async writer => recordClock(writer.counter, now));
    }
  }

  const checkAndLog = (): Promise<void> =>
    check().catch(err => log.error({ err }, 'clock not checked'));
  let checking = checkAndLog();
  const timer = setInterval(() => (checking = checkAndLog()), MINUTE_MS);
  return {
    report,
    stop() {
      clearInterval(timer);
      return checking;
    },
  };
}
