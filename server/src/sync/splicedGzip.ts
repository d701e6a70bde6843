import { promisify } from 'node:util';
import { constants, crc32, deflateRaw, deflateRawSync } from 'node:zlib';
import type { PageRequest } from './pages';
import type { PageBytes } from './sharedPages';

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
/** For the few changes that every device asks for all day. */
const QUICK = { level: constants.Z_BEST_SPEED };
/** For a whole network. Short matches among its digits cost more than they save, so they are filtered out. */
const THOROUGH = { level: 6, strategy: constants.Z_FILTERED };

/**
 * Compresses a long beginning once, for many answers that differ only in their
 * last few bytes. A flushed deflate stream can be continued by another; two
 * whole gzip members would be simpler, but browsers read only the first.
 */
export async function gzipBeginning(
  beginning: Buffer,
  { packed }: PageRequest,
): Promise<PageBytes> {
  const effort = packed ? THOROUGH : QUICK;
  const { length } = beginning;
  const checksum = crc32(beginning);
  const deflated = await promisify(deflateRaw)(beginning, {
    ...effort,
    finishFlush: constants.Z_SYNC_FLUSH,
    chunkSize: Math.max(constants.Z_MIN_CHUNK, length >> 2),
  });
  const shared = Buffer.concat([GZIP_HEADER, deflated]);

  return ending => {
    const trailer = Buffer.alloc(8);
    trailer.writeUInt32LE(crc32(ending, checksum), 0);
    trailer.writeUInt32LE(length + Buffer.byteLength(ending), 4);
    const rest = deflateRawSync(ending, effort);
    return [shared, Buffer.concat([rest, trailer])];
  };
}
