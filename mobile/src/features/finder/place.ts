import type { Asset, Point } from '@waterops/domain';

export type Place = Pick<
  Asset,
  'code' | 'name' | 'lat' | 'lng' | 'locationNote'
>;

/** With no marks of text direction, which other apps' search fields refuse. */
export function plainCoordinates({ lat, lng }: Point, comma = ', '): string {
  return [lat, lng].map(degrees => degrees.toFixed(6)).join(comma);
}

/** An address that opens the device's own maps app, and no web page. */
export function mapsAppUrl(place: Place, hasAppleMaps: boolean): string {
  const at = plainCoordinates(place, ',');
  return hasAppleMaps
    ? `maps://?daddr=${at}`
    : `geo:${at}?q=${at}(${encodeURIComponent(place.code)})`;
}

export function sharedText(place: Place): string {
  return [place.code, place.name, place.locationNote, plainCoordinates(place)]
    .filter(Boolean)
    .join('\n');
}
