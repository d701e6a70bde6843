import { Parser } from 'htmlparser2';
import { partAt, withArchive } from './parts';
import type { ReadOptions, Source } from './source';
import { findAll } from './xmlElements';
import type { XmlElement } from './xmlElements';
import { readXmlFeatures } from './xmlFeatures';
import type { Property, XmlFormat } from './xmlFeatures';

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

/** ArcGIS puts a row's columns in its description, as a table of names and values. */
function tableIn(html: string): Property[] {
  const pairs: Property[] = [];
  let cells: { tag: string; text: string }[] = [];
  const addText = (text: string): void => {
    if (cells.length > 0) {
      cells[cells.length - 1].text += text;
    }
  };
  new Parser({
    ontext: addText,
    onopentagname(tag) {
      if (tag === 'tr') {
        cells = [];
      } else if (tag === 'td' || tag === 'th') {
        cells.push({ tag, text: '' });
      } else if (tag === 'br') {
        addText('\n');
      }
    },
    onclosetag(tag) {
      const [name, value, third] = tag === 'tr' ? cells.splice(0) : [];
      if (value?.tag === 'td' && !third) {
        // The table's own name replaces the placemark's, which is only a label.
        const heading = name.text.trim().replace(/:$/, '');
        pairs.push([heading.replace(/^name$/i, 'name'), value.text]);
      }
    },
  }).end(html);
  return pairs;
}

function textProperties({ name, text }: XmlElement): Property[] {
  const table = name === 'description' ? tableIn(text) : [];
  return table.length > 0 ? table : [[name, text]];
}

function propertiesOf(placemark: XmlElement): Property[] {
  return [
    ...placemark.children
      .filter(({ name }) => TEXT_FIELDS.includes(name))
      .flatMap(textProperties),
    ...findAll(placemark, 'Data').map((data): Property => [
      data.attributes.name ?? '',
      findAll(data, 'value')[0]?.text ?? '',
    ]),
    ...findAll(placemark, 'SimpleData').map(
      ({ attributes, text }): Property => [attributes.name ?? '', text],
    ),
  ];
}

const kml: XmlFormat = {
  title: 'KML',
  elements: ['Placemark'],
  layerOf: ({ ancestors }) =>
    ancestors
      .filter(({ name, children }) => name === 'Folder' && children.length > 0)
      .map(({ children }) => children[0].text.trim())
      .join('/'),
  propertiesOf,
  geometryOf(placemark) {
    const geometries = placemark.children.flatMap(geometriesOf);
    return geometries.length > 1
      ? { type: 'GeometryCollection', geometries }
      : geometries[0];
  },
};

export async function readKml(
  path: string,
  options: ReadOptions,
): Promise<Source> {
  return readXmlFeatures([await partAt(path)], kml, options);
}

export function readKmz(path: string, options: ReadOptions): Promise<Source> {
  return withArchive(path, parts =>
    readXmlFeatures(
      parts.filter(({ name }) => /\.kml$/i.test(name)),
      kml,
      options,
    ),
  );
}
