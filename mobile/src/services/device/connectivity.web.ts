import type { Connectivity } from './types';

const events = ['online', 'offline'];

export const connectivity: Connectivity = {
  subscribe(listener) {
    const report = (): void => listener(navigator.onLine);
    events.forEach(event => window.addEventListener(event, report));
    report();
    return () =>
      events.forEach(event => window.removeEventListener(event, report));
  },
};
