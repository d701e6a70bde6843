import { importLimits } from '../options';
import { featureSource } from './features';
import type { LooseFeature } from './features';
import { contentOf, sizeOf } from './parts';
import type { Part } from './parts';

import { checkSize, chooseLayer, readingAs, textDecoder } from './source';
import type { ReadOptions, Source } from './source';
import { elementsNamed } from './xmlElements';
import type { FoundElement, XmlElement } from './xmlElements';

export type Property = [name: string, text: string];

export interface XmlFormat {
  title: string;
  /** The names of the elements that are features. */
  elements: string[];
  /** Empty for a feature that belongs to its file as a whole. */
  layerOf(found: FoundElement): string;
  propertiesOf(element: XmlElement): Property[];
  geometryOf(element: XmlElement): unknown;
}

/** Folders may be districts of one layer. This name reads them together. */
const ALL_LAYERS = '*';

/** From this length, V8 keeps a slice of a string by keeping all of that string. */
const SLICED_LENGTH = 13;

function detached(text: string): string {
  return text.length < SLICED_LENGTH ? text : JSON.parse(JSON.stringify(text));
}

async function* textOf(
  part: Part,
  options: ReadOptions,
): AsyncGenerator<string> {
  const decode = textDecoder(options);
  for await (const bytes of contentOf(part)) {
    yield decode(bytes, true);
  }
  yield decode();
}

function featureOf(element: XmlElement, format: XmlFormat): LooseFeature {
  const { id } = element.attributes;
  const properties: Record<string, string> = {};
  for (const [name, text] of format.propertiesOf(element)) {
    properties[name] = detached(text);
  }
  return {
    id: id && detached(id),
    properties,
    geometry: format.geometryOf(element),
  };
}

/** Links to other files and addresses are not followed. */
export async function readXmlFeatures(
  parts: readonly Part[],
  format: XmlFormat,
  options: ReadOptions,
): Promise<Source> {
  checkSize(sizeOf(parts), importLimits.unzippedMegabytes);
  const numbersByLayer = new Map<string, number[]>();
  let count = 0;
  async function* features(): AsyncGenerator<LooseFeature[]> {
    for (const part of parts) {
      const xml = textOf(part, options);
      for await (const some of elementsNamed(format.elements, xml)) {
        yield some.map(found => {
          const layer = format.layerOf(found) || part.name.slice(0, -4);
          const numbers = numbersByLayer.get(layer) ?? [];
          numbersByLayer.set(layer, numbers);
          numbers.push(count++);
          return featureOf(found.element, format);
        });
      }
    }
  }
  const source = await readingAs(format.title, () => featureSource(features()));
  if (numbersByLayer.size > 1) {
    const layers = [...numbersByLayer.keys(), ALL_LAYERS];
    const wanted = options.layer?.replace(/\.kml$/i, '');
    const numbers = numbersByLayer.get(chooseLayer(layers, wanted));
    source.rows = numbers?.map(at => source.rows[at]) ?? source.rows;
  }
  return source;
}
