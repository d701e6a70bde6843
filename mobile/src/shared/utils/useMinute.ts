import { useSyncExternalStore } from 'react';
import { useNow } from './useNow';

const MINUTE_MS = 60_000;
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach(notify => notify()), MINUTE_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

/** The start of the current minute. One timer serves every row on screen. */
export function useMinute(): number {
  const now = useNow();
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(now() / MINUTE_MS) * MINUTE_MS,
  );
}
