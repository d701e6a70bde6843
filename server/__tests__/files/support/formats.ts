import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';

export const point = (lng, lat, ...height) => ({
  type: 'Point',
  coordinates: [lng, lat, ...height],
});

export const square = (west, south, side) => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, south],
      [west + side, south],
      [west + side, south + side],
      [west, south + side],
      [west, south],
    ],
  ],
});

/** From `[properties, geometry]` pairs. */
export const geoJson = (features, members = {}) =>
  JSON.stringify({
    type: 'FeatureCollection',
    ...members,
    features: features.map(([properties, geometry]) => ({
      type: 'Feature',
      properties,
      geometry,
    })),
  });

export const esriJson = (rows, members = {}) =>
  JSON.stringify({
    geometryType: 'esriGeometryPoint',
    spatialReference: { wkid: 4326 },
    ...members,
    features: rows.map(({ x, y, ...attributes }) => ({
      attributes,
      geometry: { x, y },
    })),
  });

export const kml = placemarks =>
  `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder>
${placemarks
  .map(
    ({ name, x, y, ...data }) =>
      `<Placemark><name>${name}</name><ExtendedData>${Object.entries(data)
        .map(
          ([key, value]) =>
            `<Data name="${key}"><value>${value}</value></Data>`,
        )
        .join(
          '',
        )}</ExtendedData><Point><coordinates>${x},${y},812</coordinates></Point></Placemark>`,
  )
  .join('\n')}
</Folder></Document></kml>`;

export const gpx = waypoints =>
  `<gpx version="1.1" xmlns:ogr="http://osgeo.org/gdal">${waypoints
    .map(({ name, x, y, ...data }) => {
      const fields = Object.entries(data).map(
        ([key, value]) => `<ogr:${key}>${value}</ogr:${key}>`,
      );
      return `<wpt lat="${y}" lon="${x}"><name>${name}</name><extensions>${fields.join('')}</extensions></wpt>`;
    })
    .join('\n')}</gpx>`;

export const workbook = sheets =>
  writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
  ).toBuffer();

export const zip = files =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, content]) => [
        name,
        typeof content === 'string' ? strToU8(content) : content,
      ]),
    ),
    { level: 1 },
  );

/** An archive of one file, whose directory gives another size for it. */
export function zipClaiming(name, content, size) {
  const archive = Buffer.from(zip({ [name]: content }));
  archive.writeUInt32LE(size, archive.lastIndexOf('PK\x01\x02') + 24);
  return archive;
}

export function inWindows1256(text) {
  const letters = new TextDecoder('windows-1256').decode(
    Uint8Array.from({ length: 256 }, (_, byte) => byte),
  );
  return Buffer.from([...text].map(letter => letters.indexOf(letter)));
}

const FIELD_WIDTH = 24;

function shp(rows) {
  const file = Buffer.alloc(100 + 28 * rows.length);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(1000, 28);
  file.writeInt32LE(1, 32);
  rows.forEach(({ x, y }, index) => {
    const at = 100 + 28 * index;
    file.writeInt32BE(index + 1, at);
    file.writeInt32BE(10, at + 4);
    file.writeInt32LE(1, at + 8);
    file.writeDoubleLE(x, at + 12);
    file.writeDoubleLE(y, at + 20);
  });
  return file;
}

function dbf(rows, encode) {
  const fields = Object.keys(rows[0]).filter(
    name => !['x', 'y', 'deleted'].includes(name),
  );
  const recordLength = 1 + FIELD_WIDTH * fields.length;
  const header = Buffer.alloc(33 + 32 * fields.length);
  header[0] = 3;
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(recordLength, 10);
  header[header.length - 1] = 13;
  fields.forEach((name, index) => {
    header.write(name, 32 * (index + 1));
    header.write('C', 32 * (index + 1) + 11);
    header[32 * (index + 1) + 16] = FIELD_WIDTH;
  });
  const body = Buffer.alloc(recordLength * rows.length, ' ');
  rows.forEach((row, index) => {
    const at = recordLength * index;
    body.write(row.deleted ? '*' : ' ', at);
    fields.forEach((name, column) =>
      encode(row[name]).copy(
        body,
        at + 1 + FIELD_WIDTH * column,
        0,
        FIELD_WIDTH,
      ),
    );
  });
  return Buffer.concat([header, body]);
}

/** The .shp and .dbf of a layer of points, from rows of `{x, y, deleted?, ...text columns}`. */
export const pointLayer = (name, rows, encode = text => Buffer.from(text)) => ({
  [`${name}.shp`]: shp(rows),
  [`${name}.dbf`]: dbf(rows, encode),
});

export function ogr2ogr(target, source, options = '') {
  const args = [target, source, ...options.split(' ').filter(Boolean)];
  execFileSync('ogr2ogr', args, { stdio: 'pipe' });
  return target;
}

/** Contents by name, ready to be zipped. */
export const filesUnder = folder =>
  Object.fromEntries(
    readdirSync(folder, { recursive: true })
      .filter(name => statSync(join(folder, name)).isFile())
      .map(name => [name, readFileSync(join(folder, name))]),
  );
