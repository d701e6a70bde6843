import type {
  BasemapLook,
  BasemapOffer,
  BasemapStyle,
  Bbox,
} from '@waterops/domain';
import type { Feature, MultiPolygon } from 'geojson';

/** All that a renderer needs to draw beneath the network. */
export interface Basemap {
  /** A style that loads with no network or, on phones only, the URL of a Mapbox style. */
  style: BasemapStyle | string;
  /** The `text-font` for labels drawn over this style. */
  labelFont: string[];
  /** Plain text. Empty when no basemap is drawn. */
  attribution: string;
  /** Where the basemap has tiles, if that is not the whole world. */
  bounds: Bbox | null;
  /** Offline, everywhere that is not saved. Fill it with `blankColour`, under the network. */
  mask: Feature<MultiPolygon> | null;
  blankColour: string;
  problem: 'missingToken' | null;
  /** Draws a blank style until the connection next changes. */
  abandon(): void;
}

/** The tiles that this device draws, and so can save. */
export interface TileSource {
  id: string;
  bounds: Bbox | null;
  minZoom: number;
  maxZoom: number;
  bytesPerTile: number;
  attribution: string;
}

/** In tiles on the web. Phones count the style and its glyphs too. */
export interface Progress {
  done: number;
  total: number;
  bytes: number;
}

export type AreaState =
  'downloading' | 'retrying' | 'interrupted' | 'noSpace' | 'saved';

export interface OfflineArea extends Progress {
  id: string;
  name: string;
  sourceId: string;
  bbox: Bbox;
  minZoom: number;
  maxZoom: number;
  tileCount: number;
  state: AreaState;
  downloadedAt: string | null;
  /** Why its download last stopped, in the server's or the map library's words. It is not stored. */
  cause?: string;
}

/** Where a platform keeps saved tiles. Each area's are its own to delete. */
export interface Packs {
  /**
   * Carries on from where the area stopped, and resolves only when it is whole.
   * It stops, keeping what it has, on a failure, on the signal, or if `report` rejects.
   */
  download(
    area: OfflineArea,
    report: (progress: Progress) => Promise<void>,
    signal: AbortSignal,
  ): Promise<void>;
  remove(area: OfflineArea): Promise<void>;
}

/** How a platform's map library is given the server's offer. */
export interface Renderer {
  /** Must finish before a map is shown or an area is downloaded. */
  authorise(offer: BasemapOffer, mapToken: string): Promise<void>;
  sourceOf(offer: BasemapOffer): TileSource | null;
  problemOf(offer: BasemapOffer): Basemap['problem'];
  /** Given an offer of nothing, a blank style that needs no network at all. */
  styleOf(
    offer: BasemapOffer,
    look: BasemapLook,
    isOnline: boolean,
  ): Pick<Basemap, 'style' | 'labelFont'>;
}
