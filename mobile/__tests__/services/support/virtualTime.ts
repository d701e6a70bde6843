import { install } from '@sinonjs/fake-timers';

export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const nextTurn = () => new Promise(resolve => setImmediate(resolve));

/**
 * Takes over every timer, the server's too. Timers fire one at a time, and all
 * that one sets off finishes before the next, so a run repeats exactly.
 */
export function startVirtualTime() {
  const clock = install({
    now: Date.parse('2026-03-02T08:00:00Z'),
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  const underWay = new Set();

  async function settle() {
    do {
      await Promise.allSettled(underWay);
      await nextTurn();
    } while (underWay.size > 0);
  }

  async function passUntil(isDone) {
    await settle();
    while (!isDone()) {
      clock.next();
      await settle();
    }
  }

  return {
    now: () => clock.now,
    /** Time stands still until this work, which uses no timer, is done. */
    hold(work) {
      underWay.add(work);
      return work.finally(() => underWay.delete(work));
    },
    async pass(ms) {
      let elapsed = false;
      setTimeout(() => (elapsed = true), ms);
      await passUntil(() => elapsed);
    },
    /** Lets time pass for as long as the promise takes. */
    async wait(promise) {
      let settled = false;
      const markSettled = () => (settled = true);
      promise.then(markSettled, markSettled);
      await passUntil(() => settled);
      return promise;
    },
    /** As when everything sleeps: the date moves and no timer fires. */
    skip: ms => clock.setSystemTime(clock.now + ms),
    stop: () => clock.uninstall(),
  };
}
