import { metresBetween, SYSTEM_USER_ID } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import { tidyText } from '../readers/source';
import type { Fields } from '../rows/interpret';
import type { Difference } from '../summary';
import type { Match } from './candidates';

/** Saving in Excel or another format trims digits. That is not a move. */
export const SAME_PLACE_METRES = 0.1;
const PLAIN_FIELDS = [
  'code',
  'name',
  'normalStatus',
  'diameterMm',
  'turns',
  'closes',
  'locationNote',
  'inlet',
] as const;

export interface MergeRules {
  overwrite?: boolean;
  /** An export holds the app's values and corrections to them, which must not pass for what the GIS has. */
  isExport: boolean;
  /** The zone was worked out from the file's position. */
  isZoneDerived: boolean;
  isOmitted(heading: string): boolean;
}

export interface Merged {
  changes: Fields;
  /** What counts as last brought after this import. */
  brought: Fields;
  differences: Difference[];
}

/** A position or a line's points, which change only as a whole. */
export function placeOf({ points, lat, lng }: Fields): Point[] | undefined {
  return lat === undefined || lng === undefined ? points : [{ lat, lng }];
}

function isSame(one: unknown, other: unknown): boolean {
  if (Array.isArray(one) && Array.isArray(other)) {
    return (
      one.length === other.length &&
      one.every(
        (point, at) => metresBetween(point, other[at]) < SAME_PLACE_METRES,
      )
    );
  }
  return (
    one === other ||
    (typeof one === 'string' &&
      typeof other === 'string' &&
      tidyText(one) === tidyText(other))
  );
}

/** The record's own fields that hold a compared one. */
function partsOf(field: string): string[] {
  return field === 'position' ? ['lat', 'lng', 'points'] : field.split('.', 1);
}

function without(
  heading: string,
  attributes: Fields['attributes'] = {},
): Fields['attributes'] {
  return Object.fromEntries(
    Object.entries(attributes).filter(([name]) => name !== heading),
  );
}

function outcomeOf(
  isFilesOwn: boolean,
  isAppsOwn: boolean,
  { overwrite }: MergeRules,
): Difference['outcome'] {
  if (!isFilesOwn) {
    return 'corrected';
  }
  if (!isAppsOwn) {
    return 'changed';
  }
  return overwrite ? 'overwritten' : 'clash';
}

/**
 * A field changes only if the file's value differs from what the last import brought.
 * If the app has changed it too, the app's value stands, and the clash is reported until it is settled.
 */
export function mergeRow(
  file: Fields,
  { record, brought: before, stamps }: Match,
  rules: MergeRules,
): Merged {
  const app: Fields = record;
  const [changes, brought]: Fields[] = [{}, { ...before }];
  const differences: Difference[] = [];
  const defaults: unknown[] = [
    undefined,
    null,
    false,
    'shutoff',
    record.code,
    before.code,
  ];

  function isAppsOwn(field: string, held: unknown, last: unknown): boolean {
    const authors = partsOf(field).flatMap(part => stamps[part]?.userId ?? []);
    if (rules.isExport && authors.length > 0) {
      return !isSame(held, last) && authors.some(id => id !== SYSTEM_USER_ID);
    }
    return last === undefined
      ? field in stamps || !defaults.includes(held)
      : !isSame(held, last);
  }

  /** `put` copies the field from one set of fields into another. Returns whether the file's value now holds. */
  function settle(
    field: string,
    read: (fields: Fields) => unknown,
    put: (into: Fields, from: Fields) => void,
  ): boolean {
    const [offered, held, last] = [read(file), read(app), read(before)];
    if (offered === undefined) {
      return true;
    }
    if (isSame(offered, held)) {
      put(brought, app);
      return true;
    }
    // An export began with the app's value, so even the GIS's old one is a change there.
    const isFilesOwn = rules.isExport || !isSame(offered, last);
    const outcome = outcomeOf(isFilesOwn, isAppsOwn(field, held, last), rules);
    differences.push({ outcome, code: record.code, field, held, offered });
    const isTaken = outcome === 'changed' || outcome === 'overwritten';
    if (isTaken) {
      put(changes, file);
      put(brought, file);
    }
    return isTaken;
  }

  const settleField = (field: keyof Fields): boolean =>
    settle(
      field,
      fields => fields[field],
      (into, from) => Object.assign(into, { [field]: from[field] }),
    );

  PLAIN_FIELDS.forEach(settleField);
  const isInFilesPlace = settle(
    'position',
    placeOf,
    (into, { points, lat, lng }) =>
      Object.assign(into, points ? { points } : { lat, lng }),
  );
  if (isInFilesPlace || !rules.isZoneDerived) {
    settleField('zoneId');
  }
  if (settleField('kind')) {
    settleField('kindLabel');
  }
  if (rules.isExport && changes.kind && app.kindLabel) {
    changes.kindLabel ??= null;
  }
  for (const heading in file.attributes) {
    settle(
      `attributes.${heading}`,
      ({ attributes = {} }) =>
        Object.hasOwn(attributes, heading) ? attributes[heading] : undefined,
      (into, from) => {
        const others =
          into.attributes ?? (into === changes ? app.attributes : {});
        if (others?.[heading] !== from.attributes![heading]) {
          into.attributes = { ...others, [heading]: from.attributes![heading] };
        }
      },
    );
  }
  for (const [heading, held] of Object.entries(record.attributes)) {
    if (rules.isOmitted(heading)) {
      changes.attributes = without(
        heading,
        changes.attributes ?? app.attributes,
      );
      brought.attributes = without(heading, brought.attributes);
      const field = `attributes.${heading}`;
      differences.push({
        outcome: 'changed',
        code: record.code,
        field,
        held,
        offered: null,
      });
    }
  }
  return { changes, brought: rules.isExport ? before : brought, differences };
}
