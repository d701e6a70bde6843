import { metresBetween } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import type { Entry } from '../rows/interpret';
import type { Match } from './candidates';
import { placeOf } from './merge';

/** How far a row may lie from the record that it is only presumed to be. */
export const PRESUMED_METRES = 50;

export const typeOf = ({ record }: Match): Entry['type'] =>
  'type' in record ? record.type : 'line';

/** Lines that share a junction differ at their other end. Either may be drawn backwards. */
function metresApart(one: readonly Point[], other: readonly Point[]): number {
  const [[a, b], [c, d]] = [one, other].map(all => [
    all[0],
    all[all.length - 1],
  ]);
  return Math.min(
    Math.max(metresBetween(a, c), metresBetween(b, d)),
    Math.max(metresBetween(a, d), metresBetween(b, c)),
  );
}

/** From where the record is, or where the last import put it if that is nearer. */
export function metresFrom(
  { record, brought }: Match,
  { points }: Entry,
): number {
  return Math.min(
    ...[record, brought]
      .map(placeOf)
      .map(place => (place ? metresApart(place, points) : Infinity)),
  );
}

export function ifNear(
  match: Match | undefined,
  entry: Entry,
): Match | undefined {
  return match &&
    typeOf(match) === entry.type &&
    metresFrom(match, entry) <= PRESUMED_METRES
    ? match
    : undefined;
}
