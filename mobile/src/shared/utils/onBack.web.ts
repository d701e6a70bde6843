/*
 * A page cannot refuse the browser's Back, so whatever opens on top of a screen
 * adds a spare entry to the history for Back to use up. The spare stays after
 * a close by other means, as removing it would race with the navigator's next
 * step. The navigator counts entries, so its calls are corrected for the spare.
 */
const { history, location } = window;
const pushState = history.pushState.bind(history);
const replaceState = history.replaceState.bind(history);
const go = history.go.bind(history);

const closers: (() => void)[] = [];
/** Set while the browser stands on the spare entry. */
let spare: { beneathId: unknown; state: unknown; href: string } | undefined;
/** Who asked for the move that is under way, if not the user. */
let traveller: 'navigator' | 'spare' | undefined;

function standOnSpare(): void {
  const { state } = history;
  spare = { beneathId: state?.id, state, href: location.href };
}

function addSpareIfNeeded(): void {
  if (closers.length > 0 && !spare && !traveller) {
    pushState(history.state, '');
    standOnSpare();
  }
}

/** Chrome's Back skips entries that were added with no tap, so the old one is used again. */
function returnToSpareIfNeeded(): void {
  if (closers.length > 0 && !spare && !traveller) {
    traveller = 'spare';
    go(1);
  }
}

history.pushState = (...entry) => {
  (spare ? replaceState : pushState)(...entry);
  spare = traveller = undefined;
  addSpareIfNeeded();
};

history.replaceState = (...entry) => {
  replaceState(...entry);
  if (spare) {
    spare = { ...spare, state: history.state, href: location.href };
  }
};

history.go = (steps = 0) => {
  go(spare && steps < 0 ? steps - 1 : steps);
  spare = undefined;
  traveller = 'navigator';
};

// Added on loading, so that it runs before the navigator's listener.
window.addEventListener('popstate', event => {
  const [left, cause] = [spare, traveller];
  const closeTop = closers.at(-1);
  spare = traveller = undefined;
  if (cause === 'spare') {
    event.stopImmediatePropagation();
    standOnSpare();
  } else if (cause === 'navigator') {
    addSpareIfNeeded();
  } else if (left && left.beneathId === event.state?.id) {
    event.stopImmediatePropagation();
    replaceState(left.state, '', left.href);
    if (closeTop) {
      closeTop();
      setTimeout(returnToSpareIfNeeded);
    } else {
      go(-1);
    }
  } else {
    closeTop?.();
  }
});

/** Gives the browser's Back to the latest caller, until the returned function is called. */
export function onBack(close: () => void): () => void {
  closers.push(close);
  addSpareIfNeeded();
  return () => {
    closers.splice(closers.indexOf(close), 1);
  };
}
