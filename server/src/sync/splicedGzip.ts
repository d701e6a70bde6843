import { promisify } from 'node:util';
import { constants, crc32, deflateRaw, deflateRawSync } from 'node:zlib';
import type { SharedPage } from './sharedPages';

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);

/**
 * Compresses a long beginning once, for many answers that differ only in their
 * last few bytes. A flushed deflate stream can be continued by another; two
 * whole gzip members would be simpler, but browsers read only the first.
 */
export async function gzipBeginning(
  text: string,
  level: number,
): Promise<SharedPage> {
  const beginning = Buffer.from(text);
  const { length } = beginning;
  const checksum = crc32(beginning);
  const deflated = await promisify(deflateRaw)(beginning, {
    level,
    finishFlush: constants.Z_SYNC_FLUSH,
    chunkSize: Math.max(constants.Z_MIN_CHUNK, length >> 2),
  });
  const shared = Buffer.concat([GZIP_HEADER, deflated]);

  return ending => {
    const trailer = Buffer.alloc(8);
    trailer.writeUInt32LE(crc32(ending, checksum), 0);
    trailer.writeUInt32LE(length + Buffer.byteLength(ending), 4);
    const rest = deflateRawSync(ending, { level });
    return [shared, Buffer.concat([rest, trailer])];
  };
}
