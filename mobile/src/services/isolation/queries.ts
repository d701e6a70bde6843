import { traceSection } from '@waterops/domain';
import type { Asset, Trace } from '@waterops/domain';
import type { Shown } from '../database';
import { assetsById, assetsIn, linesIn } from '../database/map';
import { localApi, localQuery } from '../state';
import { readIsolations } from './records';
import type { Isolation } from './records';

export interface TracedIsolation {
  isolation: Isolation;
  /** The user's other unfinished isolations. */
  others: Isolation[];
  trace: Trace<Shown<Asset>>;
  /** Every valve and well that the list has held, as it stands now. */
  everListed: Shown<Asset>[];
}

export const { useIsolationsQuery, useTracedIsolationQuery } =
  localApi.injectEndpoints({
    endpoints: build => ({
      isolations: localQuery(build, ['isolations'], (db, _: void, { user }) =>
        readIsolations(db, user.id),
      ),
      tracedIsolation: {
        ...localQuery(
          build,
          ['isolations', 'assets', 'waterLines'],
          async (db, id: string, { user }): Promise<TracedIsolation | null> => {
            const all = await readIsolations(db, user.id);
            const isolation = all.find(saved => saved.id === id);
            if (!isolation) {
              return null;
            }
            const [trace, everListed] = await Promise.all([
              traceSection(
                {
                  linesIn: bbox => linesIn(db, bbox),
                  assetsIn: bbox => assetsIn(db, bbox),
                },
                isolation,
              ),
              assetsById(db, Object.keys(isolation.before)),
            ]);
            const others = all.filter(saved => saved !== isolation);
            return { isolation, others, trace, everListed };
          },
        ),
        keepUnusedDataFor: 0,
      },
    }),
  });
