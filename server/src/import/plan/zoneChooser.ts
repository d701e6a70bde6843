import type { ImportOptions } from '../options';
import { RowProblem } from '../problems';
import type { Entry } from '../rows/interpret';
import type { ZoneFinder } from './zoneFinder';

/** The first of: the row's column, `--zone`, the outlines and, for a new record, `--default-zone`. */
export function zoneChooser(
  zones: ZoneFinder,
  options: ImportOptions,
): (entry: Entry, isNew: boolean) => string | undefined {
  const given = options.zone && zones.named(options.zone);
  const fallback = options.defaultZone && zones.named(options.defaultZone);
  return ({ zone, points }, isNew) => {
    const zoneId = zone
      ? zones.named(zone)
      : given || zones.containing(points) || (isNew ? fallback : undefined);
    if (isNew && !zoneId) {
      throw new RowProblem(
        zones.outlines.length > 0
          ? 'lies outside every zone. Give --default-zone ID for such rows, or --zone ID for all'
          : 'has no zone. Give --zone ID or --map zone=COLUMN, or import zone polygons first',
      );
    }
    return zoneId;
  };
}
