import { openDatabase } from '../../../src/services/database';
import {
  restoreNetworkIndexes,
  suspendNetworkIndexes,
} from '../../../src/services/database/indexes';
import { countNow, searchAssets } from '../../../src/services/database/map';
import { migrations } from '../../../src/services/database/migrations';
import { openNodeDriver } from '../../drivers/nodeDriver';
import { codesOf } from './network';

const FIRST_RELEASE = 4;

/** As the first release stored an asset: its search text has spaces and hamzas. */
function oldAsset(table, code, name, status, more = {}) {
  const cells = {
    id: code,
    type: 'valve',
    code,
    name,
    zoneId: 'north',
    lat: 0,
    lng: 0,
    status,
    underMaintenance: 0,
    retired: 0,
    updatedAt: '',
    updatedBy: '',
    version: 1,
    searchText: `${code} ${name}`,
    ...more,
  };
  const columns = Object.keys(cells);
  return {
    sql: `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
    params: Object.values(cells),
  };
}

test.each([false, true])(
  'what the first release stored is found and counted (in mid-sync: %s)',
  async isCutShort => {
    const driver = openNodeDriver();
    await driver.execute([
      ...migrations
        .slice(0, FIRST_RELEASE)
        .flat()
        .map(sql => ({ sql })),
      { sql: `PRAGMA user_version = ${FIRST_RELEASE}` },
      ...Array.from({ length: 2_100 }, (_, n) =>
        oldAsset('assets', `A-${n}`, 'Market', 'open'),
      ),
      oldAsset('assets', 'V-1', 'بئر عبد الله', 'closed'),
      oldAsset('pendingAssets', 'V-2', 'بئر عبد الله', 'closed', {
        unsent: 'pending',
        subjectId: 'V-2',
      }),
    ]);
    if (isCutShort) {
      await suspendNetworkIndexes(driver);
    }

    const db = await openDatabase(driver);
    await db.transaction(restoreNetworkIndexes);
    expect(codesOf(await searchAssets(db, 'بير عبدالله'))).toEqual([
      'V-1',
      'V-2',
    ]);
    expect(await countNow(db, null)).toMatchObject({ offNormal: 2 });
  },
);
