import { unzipSync } from 'fflate';
import type { Unzipped } from 'fflate';
import { importLimits } from '../options';
import { readingAs } from './source';

/** Reads only the archive's directory. No entry is ever unpacked past the size that it declares. */
export async function checkUnzippedSize(bytes: Uint8Array): Promise<void> {
  let total = 0;
  await readingAs('a zip archive', () =>
    unzipSync(bytes, {
      filter: ({ originalSize }) => {
        total += originalSize;
        return false;
      },
    }),
  );
  if (total > importLimits.unzippedMegabytes * 2 ** 20) {
    throw new Error(
      `The file unzips to more than the limit of ${importLimits.unzippedMegabytes} MB. Split it, or drop columns that are not imported.`,
    );
  }
}

export async function unzipMatching(
  bytes: Uint8Array,
  pattern: RegExp,
): Promise<Unzipped> {
  await checkUnzippedSize(bytes);
  return readingAs('a zip archive', () =>
    unzipSync(bytes, {
      filter: ({ name }) => pattern.test(name) && !name.includes('__MACOSX/'),
    }),
  );
}
