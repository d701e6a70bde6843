import { boundsOf } from '@waterops/domain';
import type { Asset, Bbox, NetworkSource, Point } from '@waterops/domain';
import Flatbush from 'flatbush';
import { readRecords } from '../store/records';
import type { CollectionQuery } from '../store/records';
import type { Reader } from '../store/types';

function finderOf<T>(
  records: T[],
  pointsOf: (record: T) => Point[],
): (bbox: Bbox) => Promise<T[]> {
  if (records.length === 0) {
    return async () => [];
  }
  const index = new Flatbush(records.length);
  records.forEach(record => index.add(...boundsOf(pointsOf(record))));
  index.finish();
  // In the records' own order, so that two runs give the same list.
  return async bbox =>
    index
      .search(...bbox)
      .sort((a, b) => a - b)
      .map(found => records[found]);
}

const inService = (query: CollectionQuery): CollectionQuery =>
  query.where('retired', '=', 0).orderBy('code');

/** The whole network in memory, for work that visits all of it. */
export async function loadedNetwork(
  reader: Reader,
): Promise<NetworkSource<Asset>> {
  const lines = await readRecords(reader, 'waterLines', inService);
  const assets = await readRecords(reader, 'assets', inService);
  return {
    linesIn: finderOf(lines, line => line.points),
    assetsIn: finderOf(assets, asset => [asset]),
  };
}
