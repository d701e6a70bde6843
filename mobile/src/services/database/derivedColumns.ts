import type { Cell, Collection, RecordOf, Stored } from '@waterops/domain';
import { linePlace, linePlaceColumns } from './map/bands';
import { cellAt, pixelOf } from './map/grid';
import { searchForm } from './map/searchText';

export interface DerivedColumns<C extends Collection> {
  names: readonly string[];
  /** One value for each of `names`, in order. It must not keep `row`, which is reused. */
  compute(row: Stored<RecordOf<C>>): Cell[];
}

/** Columns that exist only to be searched, filled on every write to a table or its twin. */
export const derivedColumns: { [C in Collection]?: DerivedColumns<C> } = {
  assets: {
    names: ['band', 'cell', 'searchText'],
    compute: ({ lat, lng, code, name }) => {
      const [x, y] = pixelOf([lng, lat]);
      return [cellAt(y), cellAt(x), searchForm(`${code} ${name}`)];
    },
  },
  waterLines: {
    names: linePlaceColumns,
    compute: ({ points }) => linePlace(JSON.parse(points)),
  },
};
