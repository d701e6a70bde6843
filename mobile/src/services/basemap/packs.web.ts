import { tileTemplate } from '@waterops/domain';
import { fetchMapFile } from './browserFetch';
import { listTiles } from './tileGrid';
import type { Packs } from './types';

const TILES_PER_STEP = 12;

const cacheName = (areaId: string): string => `offline-area-${areaId}`;

/** One browser cache for each area, keyed by the tile's path on the server. */
export const packs: Packs = {
  async download(area, report, signal) {
    const cache = await caches.open(cacheName(area.id));
    const template = tileTemplate('', area.sourceId);
    const paths = listTiles(area).map(tile =>
      template.replace('{z}/{x}/{y}', tile.join('/')),
    );
    const save = async (path: string): Promise<number> => {
      const tile = await fetchMapFile(path, signal, 'no-store');
      await cache.put(path, new Response(tile));
      return tile.byteLength;
    };
    let { done, bytes } = area;
    while (done < paths.length) {
      const step = paths.slice(done, done + TILES_PER_STEP);
      const sizes = await Promise.all(step.map(save));
      done += step.length;
      bytes += sizes.reduce((sum, size) => sum + size);
      await report({ done, total: paths.length, bytes });
    }
  },

  async remove({ id }) {
    await caches.delete(cacheName(id));
  },
};
