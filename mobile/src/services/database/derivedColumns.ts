import type { Cell, Collection, RecordOf, Stored } from '@waterops/domain';
import { linePlace, linePlaceColumns } from './map/bands';
import { cellAt, pixelOf } from './map/grid';
import { searchTextOf, traitsOf } from './map/traits';
import { reportListCells } from './reportOrder';

export interface DerivedColumns<C extends Collection> {
  names: readonly string[];
  /** One value for each of `names`, in order. It must not keep `row`, which is reused. */
  compute(row: Stored<RecordOf<C>>): Cell[];
}

/** Columns that exist only to be searched, filled on every write to a table or its twin. */
export const derivedColumns: { [C in Collection]?: DerivedColumns<C> } = {
  assets: {
    names: ['band', 'cell', 'searchText', 'traits'],
    compute: row => {
      const [x, y] = pixelOf([row.lng, row.lat]);
      return [cellAt(y), cellAt(x), searchTextOf(row), traitsOf(row)];
    },
  },
  reports: { names: ['listOrder', 'searchText'], compute: reportListCells },
  waterLines: {
    names: linePlaceColumns,
    compute: ({ points }) => linePlace(JSON.parse(points)),
  },
};
