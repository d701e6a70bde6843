import type { OwnTiles } from '@waterops/domain';

export type TileSchema = 'protomaps' | 'openmaptiles' | 'raster' | 'other';

export const PROTOBUF = 'application/x-protobuf';

/** Where the server's own tiles come from: a file, or the demo's town. */
export interface TileArchive {
  facts: Omit<OwnTiles, 'layers'>;
  schema: TileSchema;
  contentType: string;
  /** Undefined where there is nothing to draw. */
  tile(z: number, x: number, y: number): Promise<Uint8Array | undefined>;
  close?(): Promise<void>;
}
