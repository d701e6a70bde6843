import type { Asset, Point, SuppliedNetwork } from '@waterops/domain';
import { assetsIn, linesIn } from './map';
import { readShown } from './records';
import type { Shown } from './records';
import type { LocalDatabase } from './types';

/** The network as a trace reads it, with the user's unsent work laid over it. */
export function localNetwork(db: LocalDatabase): SuppliedNetwork<Shown<Asset>> {
  return {
    linesIn: bbox => linesIn(db, bbox),
    assetsIn: bbox => assetsIn(db, bbox),
    pause: () => new Promise(resume => setTimeout(resume)),
    async sources() {
      const [wells, inlets] = await Promise.all([
        db.query<Point>(
          `SELECT lat, lng FROM shownAssets
            WHERE type = 'well' AND status != 'stopped' AND retired = 0`,
        ),
        readShown(db, 'waterLines', 'WHERE inlet = 1 AND retired = 0'),
      ]);
      return [...wells, ...inlets.map(({ points }) => points[0])];
    },
  };
}
