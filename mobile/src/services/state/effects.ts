import { CANCEL } from 'redux-saga';
import { call } from 'typed-redux-saga';
import type { SagaGenerator } from 'typed-redux-saga';
import type { Services } from './types';

export type Saga<Result = void> = Generator<unknown, Result, unknown>;

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

export function sleep({ clock }: Services, ms: number): SagaGenerator<void> {
  return call(() => {
    let cancel = (): void => undefined;
    const elapsed = new Promise<void>(resolve => {
      cancel = clock.after(ms, resolve);
    });
    return Object.assign(elapsed, { [CANCEL]: cancel });
  });
}

/** Jittered, so that a whole city's devices do not return to the server together. */
export function retryDelay({ random }: Services, failures: number): number {
  const ceiling = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
  return (ceiling * (1 + random())) / 2;
}

/** For work whose failure has been reported where it arose, and that will be tried again. */
export function* succeeds(work: () => unknown): Saga<boolean> {
  try {
    yield* call(work);
    return true;
  } catch {
    return false;
  }
}
