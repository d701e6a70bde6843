import { createWriteStream } from 'node:fs';
import { mkdir, readdir, stat } from 'node:fs/promises';
import { basename, dirname, join, parse } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { importLimits } from '../options';
import { contentOf, partAt, sizeOf } from '../readers/parts';
import type { Part } from '../readers/parts';
import { checkSize } from '../readers/source';
import { gdalFormats } from './formats';
import type { GdalFormat } from './formats';

/** The files that GDAL opens as one. */
export interface Dataset {
  name: string;
  format: GdalFormat;
  /** By what follows the dataset's name, in lower case, such as `.dbf`. */
  parts: Map<string, Part>;
}

const COPY_NAME = 'data';

export function datasetsAmong(parts: readonly Part[]): Dataset[] {
  return gdalFormats.flatMap(format => {
    const byName = new Map<string, Dataset>();
    for (const part of parts) {
      const [, name, ending] = format.parts.exec(part.name) ?? [];
      if (name) {
        const key = name.toLowerCase();
        const dataset = byName.get(key) ?? { name, format, parts: new Map() };
        byName.set(key, dataset);
        dataset.parts.set(ending.toLowerCase(), part);
      }
    }
    return [...byName.values()].filter(dataset =>
      [...dataset.parts.keys()].some(end => end.startsWith(format.extension)),
    );
  });
}

async function partsInFolder(folder: string): Promise<Part[]> {
  return Promise.all(
    (await readdir(folder))
      .filter(file => gdalFormats.some(({ parts }) => parts.test(file)))
      .map(file => partAt(join(folder, file))),
  );
}

/** The file with those that belong beside it, or the files of the datasets in a folder. */
export async function partsOnDisk(path: string): Promise<Part[]> {
  const isGeodatabase = /\.gdb$/i.test(path);
  if (!isGeodatabase && (await stat(path)).isDirectory()) {
    return partsInFolder(path);
  }
  const { dir, name, ext } = parse(path);
  const format = gdalFormats.find(one => one.extension === ext.toLowerCase());
  const names = isGeodatabase
    ? (await readdir(path)).map(file => `${basename(path)}/${file}`)
    : await readdir(dir);
  const isOwn = (file: string): boolean =>
    format?.parts.exec(file)?.[1].toLowerCase() === name.toLowerCase();
  // Of two names that differ only in letter case, the exact one comes last and wins.
  const exactness = (file: string): number => Number(file.startsWith(name));
  return Promise.all(
    names
      .filter(isOwn)
      .sort((a, b) => exactness(a) - exactness(b))
      .map(file => partAt(join(dir, file), file)),
  );
}

/**
 * GDAL gets a copy, alone in a folder and under a name of ours, since it takes
 * some names for addresses and looks at a file's neighbours. Returns that name.
 */
export async function copyDataset(
  { parts, format }: Dataset,
  folder: string,
): Promise<string> {
  checkSize(sizeOf([...parts.values()]), importLimits.datasetMegabytes);
  for (const [ending, part] of parts) {
    const path = join(folder, COPY_NAME + ending);
    await mkdir(dirname(path), { recursive: true });
    await pipeline(contentOf(part), createWriteStream(path));
  }
  return COPY_NAME + format.extension;
}
