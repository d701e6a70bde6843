import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { BASEMAP_FONT } from '@waterops/domain';

/** The file for a range of the first font in a comma-separated stack that has it. */
export type GlyphReader = (
  fontStack: string,
  range: string,
) => Promise<Buffer | undefined>;

const GLYPH_FILE = /^[^/]+\/\d+-\d+\.pbf$/;

async function listGlyphs(folder: string): Promise<[string, string][]> {
  const entries = await readdir(folder, { recursive: true });
  const files = entries
    .map(entry => entry.replaceAll(path.sep, '/'))
    .filter(entry => GLYPH_FILE.test(entry));
  if (files.length === 0) {
    throw new Error(
      `${folder} has no glyphs. It needs files such as "${BASEMAP_FONT}/0-255.pbf".`,
    );
  }
  return files.map(file => [file, path.join(folder, file)]);
}

/** Later folders win. Requests are looked up in a list, and never become paths. */
export async function openGlyphs(folders: string[]): Promise<GlyphReader> {
  const files = new Map((await Promise.all(folders.map(listGlyphs))).flat());
  return async (fontStack, range) => {
    const file = [...fontStack.split(','), BASEMAP_FONT]
      .map(font => files.get(`${font.trim()}/${range}.pbf`))
      .find(Boolean);
    return file ? readFile(file) : undefined;
  };
}
