import type {
  Cell,
  Collection,
  Position,
  RecordOf,
  Stored,
} from '@waterops/domain';
import { assetBand, lineBand, reachOf } from './map/bands';
import { searchForm } from './map/searchText';

export interface DerivedColumns<C extends Collection> {
  names: readonly string[];
  /** One value for each of `names`, in order. It must not keep `row`, which is reused. */
  compute(row: Stored<RecordOf<C>>): Cell[];
}

/** Columns that exist only to be searched, filled on every write to a table or its twin. */
export const derivedColumns: { [C in Collection]?: DerivedColumns<C> } = {
  assets: {
    names: ['band', 'searchText'],
    compute: ({ lat, code, name }) => [
      assetBand(lat),
      searchForm(`${code} ${name}`),
    ],
  },
  waterLines: {
    names: ['band', 'reach', 'startLng', 'startLat', 'endLng', 'endLat'],
    compute: ({ points }) => {
      const positions: Position[] = JSON.parse(points);
      const [start] = positions;
      const end = positions[positions.length - 1];
      const reach = reachOf(positions);
      return [lineBand(start[1], reach), reach, ...start, ...end];
    },
  },
};
