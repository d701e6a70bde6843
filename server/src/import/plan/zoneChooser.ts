import type { ImportOptions } from '../options';
import { RowProblem } from '../problems';
import type { Entry } from '../rows/interpret';
import type { ZoneFinder } from './zoneFinder';

/** The first of: the row's column, `--zone`, the outlines, the record's present zone, `--default-zone`. */
export function zoneChooser(
  zones: ZoneFinder,
  options: ImportOptions,
): (entry: Entry, present: string | undefined) => string {
  const given = options.zone && zones.named(options.zone);
  const fallback = options.defaultZone && zones.named(options.defaultZone);
  return ({ zone, points }, present) => {
    const zoneId = zone
      ? zones.named(zone)
      : given || zones.containing(points) || present || fallback;
    if (!zoneId) {
      throw new RowProblem(
        zones.outlines.length > 0
          ? 'lies outside every zone. Give --default-zone ID for such rows, or --zone ID for all'
          : 'has no zone. Give --zone ID or --map zone=COLUMN, or import zone polygons first',
      );
    }
    return zoneId;
  };
}
