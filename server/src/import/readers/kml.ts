import { unzipMatching } from './archive';
import { featureSource } from './features';
import type { LooseFeature } from './features';
import { chooseLayer, decodeText, readingAs } from './source';
import type { ReadOptions, Source } from './source';
import { elementsNamed, findAll } from './xmlElements';
import type { XmlElement } from './xmlElements';

const TEXT_FIELDS = ['name', 'address', 'description'];

function numbersIn(text: string, separator: string | RegExp): number[] {
  return text.trim().split(separator).map(parseFloat);
}

/** Spaces separate the positions, but some programs also put them beside the commas. */
function positionsOf(shape: XmlElement): number[][] {
  const text = findAll(shape, 'coordinates')[0]?.text ?? '';
  const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').match(/\S+/g);
  return (tuples ?? []).map(tuple => numbersIn(tuple, ','));
}

function geometriesOf(element: XmlElement): object[] {
  switch (element.name) {
    case 'Point':
      return [{ type: 'MultiPoint', coordinates: positionsOf(element) }];
    case 'LineString':
    case 'LinearRing':
      return [{ type: 'LineString', coordinates: positionsOf(element) }];
    case 'Polygon': {
      const coordinates = findAll(element, 'LinearRing').map(positionsOf);
      return [{ type: 'Polygon', coordinates }];
    }
    case 'Track': {
      const coordinates = findAll(element, 'coord').map(({ text }) =>
        numbersIn(text, /\s+/),
      );
      return [{ type: 'LineString', coordinates }];
    }
    case 'MultiGeometry':
    case 'MultiTrack':
      return element.children.flatMap(geometriesOf);
    default:
      return [];
  }
}

function propertiesOf(placemark: XmlElement): Record<string, string> {
  return Object.fromEntries([
    ...placemark.children
      .filter(({ name }) => TEXT_FIELDS.includes(name))
      .map(({ name, text }) => [name, text]),
    ...findAll(placemark, 'Data').map(data => [
      data.attributes.name ?? '',
      findAll(data, 'value')[0]?.text,
    ]),
    ...findAll(placemark, 'SimpleData').map(({ attributes, text }) => [
      attributes.name ?? '',
      text,
    ]),
  ]);
}

function* placemarksOf(text: string): Generator<LooseFeature> {
  for (const placemark of elementsNamed('Placemark', text.trimStart())) {
    const geometries = placemark.children.flatMap(geometriesOf);
    yield {
      id: placemark.attributes.id,
      properties: propertiesOf(placemark),
      geometry:
        geometries.length > 1
          ? { type: 'GeometryCollection', geometries }
          : geometries[0],
    };
  }
}

export function readKml(
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<Source> {
  const text = decodeText(bytes, options);
  return readingAs('KML', () => featureSource(placemarksOf(text)));
}

export async function readKmz(
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<Source> {
  const files = await unzipMatching(bytes, /\.kml$/i);
  // GDAL's doc.kml only links to the files that hold the layers.
  const names = Object.keys(files).filter(name =>
    Buffer.from(files[name]).includes('Placemark'),
  );
  if (names.length === 0) {
    throw new Error('The archive holds no .kml file with placemarks.');
  }
  return readKml(files[chooseLayer(names, options.layer)], options);
}
