import { linesIn } from '@waterops/domain';
import type { Cell, Collection, RecordOf, Stored } from '@waterops/domain';
import { linePlace, linePlaceColumns } from './map/bands';
import { cellAt, pixelOf } from './map/grid';
import { searchTextOf, traitsOf } from './map/traits';
import { reportListCells } from './reportOrder';

type Row<C extends Collection> = Stored<RecordOf<C>>;

export interface DerivedColumns<C extends Collection> {
  names: readonly string[];
  /** For the row at this place, one value for each of `names`, in order. */
  compute(columns: { [F in keyof Row<C>]: Row<C>[F][] }, at: number): Cell[];
}

/** Columns that exist only to be searched, filled on every write to a table or its twin. */
export const derivedColumns: { [C in Collection]?: DerivedColumns<C> } = {
  assets: {
    names: ['band', 'cell', 'searchText', 'traits'],
    compute(assets, at) {
      const pixel = pixelOf([assets.lng[at], assets.lat[at]]);
      return [
        cellAt(pixel[1]),
        cellAt(pixel[0]),
        searchTextOf({ code: assets.code[at], name: assets.name[at] }),
        traitsOf({
          type: assets.type[at],
          kind: assets.kind[at],
          status: assets.status[at],
          normalStatus: assets.normalStatus[at],
          underMaintenance: assets.underMaintenance[at],
          retired: assets.retired[at],
        }),
      ];
    },
  },
  reports: {
    names: ['listOrder', 'searchText'],
    compute: (reports, at) =>
      reportListCells({
        title: reports.title[at],
        priority: reports.priority[at],
        status: reports.status[at],
        createdAt: reports.createdAt[at],
        updatedAt: reports.updatedAt[at],
        resolvedAt: reports.resolvedAt[at],
      }),
  },
  waterLines: {
    names: linePlaceColumns,
    compute: ({ points }, at) => linePlace(linesIn(points)[at]),
  },
};
