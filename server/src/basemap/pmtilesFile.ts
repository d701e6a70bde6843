import { open } from 'node:fs/promises';
import type { FileHandle } from 'node:fs/promises';
import { offlineLimits } from '@waterops/domain';
import { decodeHTML } from 'entities';
import { Compression, PMTiles, TileType } from 'pmtiles';
import type { Source } from 'pmtiles';
import { z } from 'zod';
import { PROTOBUF } from './tileArchive';
import type { TileArchive, TileSchema } from './tileArchive';

const contentTypes: Partial<Record<TileType, string>> = {
  [TileType.Mvt]: PROTOBUF,
  [TileType.Png]: 'image/png',
  [TileType.Jpeg]: 'image/jpeg',
  [TileType.Webp]: 'image/webp',
};

// Browsers store a vector tile unpacked.
const TYPICAL_GZIP_RATIO = 1.6;

const metadataSchema = z.object({
  attribution: z.string().catch(''),
  vector_layers: z.array(z.object({ id: z.string() })).catch([]),
});

function fileSource(path: string, file: FileHandle): Source {
  return {
    getKey: () => path,
    async getBytes(offset, length) {
      const bytes = new Uint8Array(length);
      const { bytesRead } = await file.read(bytes, 0, length, offset);
      return { data: bytes.buffer.slice(0, bytesRead) };
    },
  };
}

function vectorSchemaOf(layerIds: string[]): TileSchema {
  if (layerIds.includes('transportation')) {
    return 'openmaptiles';
  }
  return layerIds.includes('roads') && layerIds.includes('earth')
    ? 'protomaps'
    : 'other';
}

function plainText(html: string): string {
  return decodeHTML(html.replace(/<[^>]*>/g, ' '))
    .replace(/\s+/g, ' ')
    .trim();
}

async function readArchive(
  path: string,
  file: FileHandle,
): Promise<TileArchive> {
  const pmtiles = new PMTiles(fileSource(path, file));
  const header = await pmtiles.getHeader();
  if (
    (await file.stat()).size <
    header.tileDataOffset + header.tileDataLength!
  ) {
    throw new Error('The file is cut short.');
  }
  const contentType = contentTypes[header.tileType];
  if (!contentType) {
    throw new Error('Its tiles are not MVT, PNG, JPEG or WebP.');
  }
  if (header.tileCompression > Compression.Gzip) {
    throw new Error('Its tiles are packed with something other than gzip.');
  }
  if (header.minZoom > offlineLimits.maxZoom) {
    throw new Error(
      `It has no tiles at zoom ${offlineLimits.maxZoom} or less.`,
    );
  }
  const metadata = metadataSchema.parse(await pmtiles.getMetadata());
  const isVector = header.tileType === TileType.Mvt;
  const schema = isVector
    ? vectorSchemaOf(metadata.vector_layers.map(({ id }) => id))
    : 'raster';
  // Drawing no deeper than can be saved keeps streets visible offline at any zoom.
  const maxZoom = Math.min(header.maxZoom, offlineLimits.maxZoom);
  const growth =
    header.tileCompression === Compression.Gzip ? TYPICAL_GZIP_RATIO : 1;
  return {
    schema,
    contentType,
    facts: {
      id: `${schema}-z${maxZoom}`,
      type: isVector ? 'vector' : 'raster',
      bounds: [header.minLon, header.minLat, header.maxLon, header.maxLat],
      minZoom: header.minZoom,
      maxZoom,
      bytesPerTile: Math.round(
        (header.tileDataLength! / (header.numAddressedTiles || 1)) * growth,
      ),
      attribution: plainText(metadata.attribution),
    },
    async tile(zoom, x, y) {
      const found = await pmtiles.getZxy(zoom, x, y);
      return found && new Uint8Array(found.data);
    },
    close: () => file.close(),
  };
}

/** Reads only the header and the tiles asked for, whatever the file's size. */
export async function openPmtilesFile(path: string): Promise<TileArchive> {
  let file: FileHandle | undefined;
  try {
    file = await open(path);
    return await readArchive(path, file);
  } catch (cause) {
    await file?.close();
    throw new Error(
      `${path} is not a usable PMTiles file. ${(cause as Error).message}`,
    );
  }
}
