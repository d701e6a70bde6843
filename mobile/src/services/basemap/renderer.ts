import {
  addCustomHeader,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { BASEMAP_FONT, basemapStyle, offlineLimits } from '@waterops/domain';
import { serverUrl } from '../../config';
import type { Renderer } from './types';

const BUNDLED_GLYPHS = 'asset://glyphs/{fontstack}/{range}.pbf';
// A font of the street style, so that every saved area has its glyphs.
const MAPBOX_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

const mapboxTiles = {
  bounds: null,
  minZoom: 0,
  maxZoom: offlineLimits.maxZoom,
  bytesPerTile: 15_000,
  attribution: '© Mapbox © OpenStreetMap',
};

// On Android each change of this setting leaves a hidden map view behind.
let isTelemetryOff = false;

export const renderer: Renderer = {
  async authorise({ mapboxToken }, mapToken) {
    // Mapbox licenses its library only for use with an account's token.
    if (!mapboxToken) {
      return;
    }
    await setAccessToken(mapboxToken);
    if (!isTelemetryOff) {
      setTelemetryEnabled(false);
      isTelemetryOff = true;
    }
    // Without a pattern the header would go to every host.
    const server = serverUrl.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    addCustomHeader('Authorization', `Bearer ${mapToken}`, {
      urlRegexp: `^${server}/basemap/.*$`,
    });
  },

  sourceOf: ({ mapboxStyle, tiles }) =>
    mapboxStyle ? { ...mapboxTiles, id: mapboxStyle } : tiles,

  problemOf: ({ mapboxToken }) => (mapboxToken ? null : 'missingToken'),

  styleOf({ mapboxStyle, tiles }, look) {
    if (mapboxStyle) {
      return { style: mapboxStyle, labelFont: MAPBOX_FONT };
    }
    const style = basemapStyle(tiles, look, serverUrl);
    return {
      // A raster style has no text, so a saved area of it holds no glyphs.
      style:
        tiles?.type === 'vector' ? style : { ...style, glyphs: BUNDLED_GLYPHS },
      labelFont: [BASEMAP_FONT],
    };
  },
};
