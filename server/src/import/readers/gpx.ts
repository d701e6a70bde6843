import { parseDecimal } from '@waterops/domain';
import { partAt } from './parts';
import type { ReadOptions, Source } from './source';
import { findAll } from './xmlElements';
import type { XmlElement } from './xmlElements';
import { readXmlFeatures } from './xmlFeatures';
import type { XmlFormat } from './xmlFeatures';

const layers: Record<string, string> = {
  wpt: 'waypoints',
  rte: 'routes',
  trk: 'tracks',
};

function positionOf({
  attributes: { lon = '', lat = '' },
}: XmlElement): number[] {
  return [lon, lat].map(parseDecimal);
}

/** The innermost elements, which takes in those of any extension. */
function fieldsIn({ children }: XmlElement): XmlElement[] {
  return children
    .filter(({ name }) => name !== 'rtept' && name !== 'trkseg')
    .flatMap(child => (child.children.length > 0 ? fieldsIn(child) : child));
}

function geometryOf(element: XmlElement): object {
  if (element.name === 'wpt') {
    return { type: 'Point', coordinates: positionOf(element) };
  }
  const paths =
    element.name === 'rte'
      ? [findAll(element, 'rtept')]
      : findAll(element, 'trkseg').map(segment => findAll(segment, 'trkpt'));
  return {
    type: 'MultiLineString',
    coordinates: paths.map(path => path.map(positionOf)),
  };
}

const gpx: XmlFormat = {
  title: 'GPX',
  elements: Object.keys(layers),
  layerOf: ({ element }) => layers[element.name],
  propertiesOf: element =>
    fieldsIn(element).map(({ name, text }) => [name, text]),
  geometryOf,
};

export async function readGpx(
  path: string,
  options: ReadOptions,
): Promise<Source> {
  const source = await readXmlFeatures([await partAt(path)], gpx, options);
  return { ...source, keyColumn: 'name' };
}
