import { foldForSearch, parseCoordinate } from '@waterops/domain';
import type { Point } from '@waterops/domain';

const LONGEST_PAIR = 80;
const SEPARATOR = /\s*[,;،؛/]\s*|\s+/g;
/** Two whole numbers are more likely an address than a place. */
const FRACTION_OR_DEGREES = /\d[.,٫]\d|[°º˚:]|\d\s+\d+\s+\d/;
/** The marked place in a maps app's link or a `geo:` address, or failing that the middle of its view. */
const IN_LINKS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|ll|query|daddr|destination|coordinate)=(-?[\d.]+)(?:,|%2c)(-?[\d.]+)/,
  /(?:geo:|\/@)(-?[\d.]+),(-?[\d.]+)/,
];

function placeOf(first: string, second: string): Point[] {
  // Latitude comes first, unless the hemispheres' letters say otherwise.
  const [north, east] = /[ew]/.test(first) ? [second, first] : [first, second];
  const lat = parseCoordinate(north, 'lat');
  const lng = parseCoordinate(east, 'lng');
  return Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180 &&
    [first, second].every(half => FRACTION_OR_DEGREES.test(half))
    ? [{ lat, lng }]
    : [];
}

/** Reads a latitude and a longitude as people paste them, if they can be read in only one way. */
export function typedPlace(typed: string): Point | undefined {
  const text = foldForSearch(typed)
    .replace(/[()[\]]/g, '')
    .trim();
  const linked = IN_LINKS.map(pattern => pattern.exec(text)).find(Boolean);
  if (linked) {
    return placeOf(linked[1], linked[2])[0];
  }
  if (text.length > LONGEST_PAIR) {
    return undefined;
  }
  const readings = [...text.matchAll(SEPARATOR)].flatMap(({ 0: gap, index }) =>
    placeOf(text.slice(0, index), text.slice(index + gap.length)),
  );
  return readings.length === 1 ? readings[0] : undefined;
}
