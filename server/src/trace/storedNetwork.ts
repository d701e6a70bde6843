import type { Asset, SuppliedNetwork } from '@waterops/domain';
import { HEIGHT_CLASSES } from '../store/lineExtent';
import { readRecords } from '../store/records';
import type { Reader } from '../store/types';

/** The network in the database, read through its indexes of place. */
export function storedNetwork(reader: Reader): SuppliedNetwork<Asset> {
  return {
    linesIn: ([west, south, east, north]) =>
      readRecords(reader, 'waterLines', query =>
        query.where(({ and, between, eb, or }) =>
          or(
            HEIGHT_CLASSES.map((height, heightClass) =>
              and([
                eb('heightClass', '=', heightClass),
                between('south', south - height, north),
                eb('north', '>=', south),
                eb('west', '<=', east),
                eb('east', '>=', west),
              ]),
            ),
          ),
        ),
      ),
    assetsIn: ([west, south, east, north]) =>
      readRecords(reader, 'assets', query =>
        query
          .where(({ between }) => between('lat', south, north))
          .where(({ between }) => between('lng', west, east)),
      ),
    async sources() {
      const wells = await reader.db
        .selectFrom('assets')
        .select(['lat', 'lng'])
        .where('type', '=', 'well')
        .where('status', '!=', 'stopped')
        .where('retired', '=', 0)
        .execute();
      const inlets = await readRecords(reader, 'waterLines', query =>
        query.where('inlet', '=', 1).where('retired', '=', 0),
      );
      return [...wells, ...inlets.map(({ points }) => points[0])];
    },
  };
}
