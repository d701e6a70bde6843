import { readShown } from '../../services/database';
import { localApi, localQuery } from '../../services/state';

export const { useZoneNamesQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    zoneNames: localQuery<Record<string, string | undefined>>(
      build,
      ['zones'],
      async db =>
        Object.fromEntries(
          (await readShown(db, 'zones')).map(zone => [zone.id, zone.name]),
        ),
    ),
  }),
});
