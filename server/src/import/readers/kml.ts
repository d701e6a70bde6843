import { kmlGen } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import type { ImportOptions } from '../options';
import { unzipMatching } from './archive';
import { featureSource } from './features';
import type { LooseFeature } from './features';
import { chooseLayer, decodeText, readingAs } from './source';
import type { Source } from './source';

/** Comments and CDATA are matched only so that the tags inside them are not. */
const PLACEMARK_TAGS =
  /<!--.*?(?:-->|$)|<!\[CDATA\[.*?(?:\]\]>|$)|(<Placemark(?:\s[^<>]*)?(?<!\/)>)|(<\/Placemark\s*>)/gs;

/** The XML of each placemark, then of everything around them. */
function* fragmentsOf(text: string): Generator<string> {
  let surroundings = '';
  let start = 0;
  for (const { 1: opening, 2: closing, index } of text.matchAll(
    PLACEMARK_TAGS,
  )) {
    if (opening) {
      surroundings += text.slice(start, index);
      start = index;
    } else if (closing) {
      yield text.slice(start, index + closing.length);
      start = index + closing.length;
    }
  }
  yield (surroundings + text.slice(start)).trim();
}

/** One placemark at a time, since a DOM takes sixty times the memory of its text. */
function* placemarksOf(text: string): Generator<LooseFeature> {
  const declarations = text.matchAll(/xmlns:([\w.-]+)\s*=\s*["']([^"']*)/g);
  const parser = new DOMParser({
    locator: false,
    onError: onErrorStopParsing,
    xmlns: Object.fromEntries(
      Array.from(declarations, ([, prefix, uri]) => [prefix, uri]),
    ),
  });
  for (const fragment of fragmentsOf(text)) {
    const document = parser.parseFromString(fragment, 'text/xml');
    if (document.documentElement?.tagName === 'Placemark') {
      yield* kmlGen(document);
    }
  }
}

export function readKml(
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<Source> {
  const text = decodeText(bytes, options);
  return readingAs('KML', () => featureSource(placemarksOf(text)));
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
