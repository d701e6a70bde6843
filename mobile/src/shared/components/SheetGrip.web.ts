import type { ReactNode } from 'react';

/** Pulling is for phones, so that the gesture library stays out of the download. */
export function SheetGrip({ children }: { children: ReactNode }): ReactNode {
  return children;
}
