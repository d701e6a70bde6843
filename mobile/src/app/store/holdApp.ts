import { startApp } from './startApp';
import type { Start } from './startApp';

interface Run {
  starting: Promise<Start>;
  holders: number;
}

let current: Run | null = null;

function retire(run: Run): void {
  if (current === run) {
    current = null;
  }
}

function begin(): Run {
  const run = { starting: startApp(), holders: 0 };
  // Whoever comes after a failed start, or a damaged database, starts afresh.
  void run.starting.then(start =>
    start.ok ? start.damaged.then(() => retire(run)) : retire(run),
  );
  return run;
}

/** The screen and background runs share one engine, which stops when the last of them lets go. */
export function holdApp(): { starting: Promise<Start>; release(): void } {
  const run = (current ??= begin());
  run.holders += 1;
  return {
    starting: run.starting,
    release() {
      run.holders -= 1;
      if (run.holders === 0) {
        retire(run);
        void run.starting.then(start => (start.ok ? start.stop() : undefined));
      }
    },
  };
}
