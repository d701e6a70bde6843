import { changedFields, metresBetween } from '@waterops/domain';
import type {
  Asset,
  AssetFields,
  LineFields,
  Point,
  WaterLine,
} from '@waterops/domain';
import { quoted, RowProblem } from '../problems';
import { tidyText } from '../readers/source';
import type { AssetEntry, LineEntry } from '../rows/interpret';

type FieldChanges<F> = Partial<F> & { retired?: true };

/** Saving in Excel or another format trims digits. That is not a move. */
const SAME_PLACE_METRES = 0.1;
/** What Excel leaves of Arabic when it saves a CSV in a Latin encoding. */
const LOST_LETTERS = /^[^\p{L}]*\?{3}[^\p{L}]*$/u;

function isSamePlace(before: Point, after: Point): boolean {
  return metresBetween(before, after) < SAME_PLACE_METRES;
}

function withRetirement<F>(
  changes: Partial<F>,
  retires: boolean,
  standing: Asset | WaterLine | undefined,
): FieldChanges<F> {
  if (standing?.retired && Object.keys(changes).length > 0) {
    throw new RowProblem(
      `${standing.code} is retired, so its ${Object.keys(changes).join(', ')} cannot change`,
    );
  }
  return retires && !standing?.retired
    ? { ...changes, retired: true }
    : changes;
}

/** An empty cell erases nothing, and the status is the crews' to set once an asset exists. */
export function assetChanges(
  entry: AssetEntry,
  zoneId: string,
  standing: Asset | undefined,
): FieldChanges<AssetFields> {
  const { type, code, status } = entry;
  const keepsName =
    standing && (!entry.name || entry.name === tidyText(standing.name));
  const name = keepsName ? standing.name : (entry.name ?? code);
  const [point] = entry.points;
  if (standing && standing.type !== type) {
    throw new RowProblem(`code ${code} already belongs to a ${standing.type}`);
  }
  if (!keepsName && LOST_LETTERS.test(name)) {
    throw new RowProblem(
      `name ${quoted(name)} has lost its letters. Save the file again as "CSV UTF-8" or .xlsx`,
    );
  }
  const { lat, lng } =
    standing && isSamePlace(standing, point) ? standing : point;
  const changes = standing
    ? changedFields(standing, { name, zoneId, lat, lng })
    : { type, code, name, zoneId, lat, lng, status };
  return withRetirement<AssetFields>(changes, entry.retired, standing);
}

export function lineChanges(
  entry: LineEntry,
  zoneId: string,
  standing: WaterLine | undefined,
): FieldChanges<LineFields> {
  const { code, points, diameterMm = standing?.diameterMm ?? null } = entry;
  const isSamePath =
    standing?.points.length === points.length &&
    standing.points.every((point, index) => isSamePlace(point, points[index]));
  const changes = standing
    ? changedFields<Partial<LineFields>>(standing, {
        zoneId,
        diameterMm,
        ...(!isSamePath && { points }),
      })
    : { code, zoneId, points, diameterMm };
  return withRetirement<LineFields>(changes, entry.retired, standing);
}
