import { importLimits } from '../options';
import { featureSource } from './features';
import type { LooseFeature } from './features';
import { contentOf, partAt, sizeOf, withArchive } from './parts';
import type { Part } from './parts';
import { featureOf } from './placemark';
import { checkSize, chooseLayer, readingAs, textDecoder } from './source';
import type { ReadOptions, Source } from './source';
import { elementsNamed } from './xmlElements';
import type { XmlElement } from './xmlElements';

/** Folders may be districts of one layer. This name reads them together. */
const ALL_LAYERS = '*';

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

function folderOf(ancestors: readonly XmlElement[]): string {
  return ancestors
    .filter(({ name, children }) => name === 'Folder' && children.length > 0)
    .map(({ children }) => children[0].text.trim())
    .join('/');
}

/** A layer is a folder, or one of the archive's files. Links to other files and addresses are not followed. */
async function readPlacemarks(
  parts: readonly Part[],
  options: ReadOptions,
): Promise<Source> {
  checkSize(sizeOf(parts), importLimits.unzippedMegabytes);
  const numbersByLayer = new Map<string, number[]>();
  let count = 0;
  async function* features(): AsyncGenerator<LooseFeature[]> {
    for (const part of parts) {
      const xml = textOf(part, options);
      for await (const placemarks of elementsNamed('Placemark', xml)) {
        yield placemarks.map(({ element, ancestors }) => {
          const layer = folderOf(ancestors) || part.name.slice(0, -4);
          const numbers = numbersByLayer.get(layer) ?? [];
          numbersByLayer.set(layer, numbers);
          numbers.push(count++);
          return featureOf(element);
        });
      }
    }
  }
  const source = await readingAs('KML', () => featureSource(features()));
  if (numbersByLayer.size > 1) {
    const layers = [...numbersByLayer.keys(), ALL_LAYERS];
    const wanted = options.layer?.replace(/\.kml$/i, '');
    const numbers = numbersByLayer.get(chooseLayer(layers, wanted));
    source.rows = numbers?.map(at => source.rows[at]) ?? source.rows;
  }
  return source;
}

export async function readKml(
  path: string,
  options: ReadOptions,
): Promise<Source> {
  return readPlacemarks([await partAt(path)], options);
}

export function readKmz(path: string, options: ReadOptions): Promise<Source> {
  return withArchive(path, parts =>
    readPlacemarks(
      parts.filter(({ name }) => /\.kml$/i.test(name)),
      options,
    ),
  );
}
