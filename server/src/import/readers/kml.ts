import { kmlGen } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import type { ImportOptions } from '../options';
import { unzipMatching } from './archive';
import { featureSource } from './features';
import { chooseLayer, decodeText, readingAs } from './source';
import type { Source } from './source';

export function readKml(
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<Source> {
  const text = decodeText(bytes, options);
  const parser = new DOMParser({ onError: onErrorStopParsing });
  return readingAs('KML', () =>
    featureSource(kmlGen(parser.parseFromString(text, 'text/xml'))),
  );
}

export async function readKmz(
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<Source> {
  const files = await unzipMatching(bytes, /\.kml$/i);
  const names = Object.keys(files);
  if (names.length === 0) {
    throw new Error('The archive holds no .kml file.');
  }
  return readKml(files[chooseLayer(names, options.layer)], options);
}
