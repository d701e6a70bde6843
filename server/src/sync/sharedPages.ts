import { setImmediate as nextTurn } from 'node:timers/promises';
import stableStringify from 'fast-json-stable-stringify';
import pLimit from 'p-limit';
import { hasLost } from '../store/checkpoints';
import { readCounter } from '../store/counter';
import type { Store } from '../store/types';
import type { Page, PageReader, PageRequest } from './pages';

/** Gives a page's bytes for one caller's ending. The first part is never copied. */
export type PageBytes = (ending: string) => [shared: Buffer, own: Buffer];

interface SharedPage extends Pick<Page, 'continuesFrom'> {
  bytesWith: PageBytes;
}

interface Packing {
  pack(beginning: Buffer, request: PageRequest): Promise<PageBytes>;
  keptPages: number;
}

export async function plainBeginning(shared: Buffer): Promise<PageBytes> {
  return ending => [shared, Buffer.from(ending)];
}

/**
 * Every device sees the same network, so a page is read and packed once
 * for all who ask for it before the next change.
 */
export function createSharedPages(
  store: Store,
  readPage: PageReader,
  { pack, keptPages }: Packing,
): (request: PageRequest) => Promise<SharedPage> {
  const pages = new Map<string, Promise<SharedPage>>();
  // The limit and the pause bound memory when a whole fleet asks at once, and leave gaps for the outbox.
  const inTurn = pLimit(4);

  return async request => {
    const { mark, head } = await readCounter(store);
    // Devices have seen different checkpoints, but a page depends only on whether theirs is lost.
    const seen = await hasLost(store, request.seen);
    const key = stableStringify([mark, head, { ...request, seen }]);
    let page = pages.get(key);
    if (!page) {
      page = inTurn(async () => {
        await nextTurn();
        const { beginning, continuesFrom } = await readPage(request);
        return { bytesWith: await pack(beginning, request), continuesFrom };
      });
      page.catch(() => pages.delete(key));
      pages.set(key, page);
    }
    if (pages.size > keptPages) {
      const [oldest] = pages.keys();
      pages.delete(oldest);
    }
    return page;
  };
}
