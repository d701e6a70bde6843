import { existsSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { decodeXML } from 'entities';
import type { ReadOptions } from '../readers/source';
import { checkSelfContained } from './crs';

/** A format that GDAL may be given. None of them can name other data. */
export interface GdalFormat {
  title: string;
  driver: string;
  /** Matches the files of a dataset, and captures its name and the rest of the file's. */
  parts: RegExp;
  /** The ending of what GDAL opens. */
  extension: string;
  /** Checks our copy, and takes out of it whatever GDAL must not see. */
  prepare?(path: string, options: ReadOptions): void | Promise<void>;
}

export const shapefile: GdalFormat = {
  title: 'a shapefile',
  driver: 'ESRI Shapefile',
  parts: /^(.+)(\.(?:shp|shx|dbf|prj|cpg))$/i,
  extension: '.shp',
  async prepare(path, { crs }) {
    const [prj, cpg] = ['prj', 'cpg'].map(end => path.replace(/shp$/, end));
    if (crs) {
      await rm(prj, { force: true });
    } else if (existsSync(prj)) {
      checkSelfContained(await readFile(prj, 'utf8'));
    }
    // ArcGIS may write "ANSI 1256", where GDAL knows only the number.
    if (existsSync(cpg)) {
      const codePage = await readFile(cpg, 'utf8');
      await writeFile(cpg, codePage.trim().replace(/^(ANSI|OEM|ISO) /i, ''));
    }
  },
};

const geoPackage: GdalFormat = {
  title: 'a GeoPackage',
  driver: 'GPKG',
  // While QGIS has the file open, its latest edits are in the -wal file.
  parts: /^(.+)(\.gpkg(?:-wal)?)$/i,
  extension: '.gpkg',
  prepare(path) {
    const copy = new Database(path).unsafeMode();
    try {
      // Views, triggers and virtual tables are programs, and some can read other files.
      copy.exec(`
        pragma trusted_schema = off;
        pragma journal_mode = delete;
        pragma writable_schema = on;
        delete from sqlite_master where sql not like 'create table %'
          and sql not like 'create index %' and sql not like 'create unique index %';
        pragma writable_schema = reset;
      `);
      const systems = copy.prepare('select * from gpkg_spatial_ref_sys').raw();
      checkSelfContained(systems.all().join());
    } finally {
      copy.close();
    }
  },
};

/** Where a table's header gives the place of its field list, which begins with its own length. */
const FIELD_LIST_POINTER = 32;

const geodatabase: GdalFormat = {
  title: 'a file geodatabase',
  driver: 'OpenFileGDB',
  parts: /^(.+)(\.gdb\/a[\da-f]{8}\.gdbtabl[ex])$/i,
  extension: '.gdb',
  // A coordinate system stands in a table's field list, and again in the XML that defines the table.
  async prepare(path) {
    const tables = (await readdir(path)).filter(name => name.endsWith('table'));
    for (const name of tables) {
      const table = await readFile(join(path, name));
      const start = Number(table.readBigUInt64LE(FIELD_LIST_POINTER)) + 4;
      const fields = table.subarray(
        start,
        start + table.readUInt32LE(start - 4),
      );
      checkSelfContained(fields.toString('utf16le'));
      checkSelfContained(fields.toString('utf16le', 1));
      if (/definition/i.test(fields.toString('latin1').replaceAll('\0', ''))) {
        checkSelfContained(decodeXML(table.toString()));
      }
    }
  },
};

export const gdalFormats = [shapefile, geoPackage, geodatabase];
