import pLimit from 'p-limit';
import { hasLost } from '../store/checkpoints';
import { readCounter } from '../store/counter';
import type { Store } from '../store/types';
import type { PageReader, PageRequest } from './pages';
import { gzipBeginning } from './splicedGzip';
import type { GzipWithEnding } from './splicedGzip';

const KEPT_PAGES = 64;

/**
 * Every device sees the same network, so a page is read and compressed once
 * for all who ask for it before the next change.
 */
export function createSharedPages(
  store: Store,
  readBeginning: PageReader,
): (request: PageRequest) => Promise<GzipWithEnding> {
  const pages = new Map<string, Promise<GzipWithEnding>>();
  // Bounds memory when a whole fleet asks at once, and leaves gaps for the outbox.
  const inTurn = pLimit(4);

  return async request => {
    const { mark, head } = await readCounter(store);
    // Devices have seen different checkpoints, but a page depends only on whether theirs is lost.
    const seen = await hasLost(store, request.seen);
    const key = JSON.stringify([mark, head, { ...request, seen }]);
    let page = pages.get(key);
    if (!page) {
      page = inTurn(async () => gzipBeginning(await readBeginning(request)));
      page.catch(() => pages.delete(key));
      pages.set(key, page);
    }
    if (pages.size > KEPT_PAGES) {
      const [oldest] = pages.keys();
      pages.delete(oldest);
    }
    return page;
  };
}
