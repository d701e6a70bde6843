import { BASEMAP_FONT, basemapStyle } from '@waterops/domain';
import { addProtocol } from 'maplibre-gl';
import { fetchMapFile, setMapToken } from './browserFetch';
import type { Renderer } from './types';

// A style's addresses change with the connection, which makes the map ask again for what it missed.
const LIVE = 'waterops://live';
const SAVED = 'waterops://saved';
const LABEL_FONT = 'WaterOps Label';

// The app's own fonts are stored with it, so these labels never need the network.
const fontFaces = {
  [BASEMAP_FONT]: new URL(
    '../../assets/fonts/IBMPlexSansArabic-Regular.ttf',
    import.meta.url,
  ).href,
  [LABEL_FONT]: new URL(
    '../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf',
    import.meta.url,
  ).href,
};

addProtocol('waterops', async ({ url }, { signal }) => {
  const isLive = url.startsWith(LIVE);
  const path = url.slice((isLive ? LIVE : SAVED).length);
  const saved = await caches.match(path);
  if (saved) {
    return { data: await saved.arrayBuffer() };
  }
  if (isLive) {
    return { data: await fetchMapFile(path, signal) };
  }
  // MapLibre leaves such a tile empty, and draws such a glyph in the browser's font.
  throw Object.assign(new Error('Not saved.'), { status: 404 });
});

export const renderer: Renderer = {
  authorise: async (_offer, mapToken) => setMapToken(mapToken),
  sourceOf: ({ tiles }) => tiles,
  problemOf: () => null,

  styleOf({ tiles }, look, isOnline) {
    const style = {
      ...basemapStyle(tiles, look, isOnline ? LIVE : SAVED),
      'font-faces': fontFaces,
    };
    return { style, labelFont: [LABEL_FONT] };
  },
};
