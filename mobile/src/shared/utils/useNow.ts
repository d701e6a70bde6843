import { createContext, useContext } from 'react';

/** The device's own clock may be hours out, so the app provides the server's. */
export const ClockContext = createContext<() => number>(Date.now);

/** A way to read the time that records are stamped by. */
export function useNow(): () => number {
  return useContext(ClockContext);
}
