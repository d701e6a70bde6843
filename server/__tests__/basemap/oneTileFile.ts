import { writeFileSync } from 'node:fs';

const HEADER_BYTES = 127;
const UNCOMPRESSED = 1;

export const tileTypes = { mvt: 1, png: 2, avif: 5 };

/** Writes a PMTiles file whose only tile, of under 128 bytes, is the whole world. */
export function writeOneTileFile(file, { type, tile, metadata, maxZoom = 0 }) {
  const directory = Buffer.from([1, 0, 1, tile.length, 1]);
  const json = Buffer.from(JSON.stringify(metadata));
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  const jsonAt = HEADER_BYTES + directory.length;
  const tileAt = jsonAt + json.length;
  const extents = [
    [HEADER_BYTES, directory.length],
    [jsonAt, json.length],
    [tileAt, 0],
    [tileAt, tile.length],
  ];
  [...extents.flat(), 1, 1, 1].forEach((value, index) =>
    header.writeBigUInt64LE(BigInt(value), 8 + index * 8),
  );
  header.set([1, UNCOMPRESSED, UNCOMPRESSED, type, 0, maxZoom], 96);
  [-180, -85, 180, 85].forEach((degrees, index) =>
    header.writeInt32LE(degrees * 1e7, 102 + index * 4),
  );
  writeFileSync(file, Buffer.concat([header, directory, json, tile]));
  return file;
}
