import type { MapWindow } from './types';

export type CellSize = NonNullable<MapWindow['cell']>;

/** SQL for the number of the grid cell that holds a point. The grid is fixed to the earth, so panning regroups nothing. */
export function cellNumber(lng: string, lat: string, size: CellSize): string {
  const columns = Math.ceil(360 / size.width) + 1;
  return `CAST((${lat} + 90) / ${size.height.toExponential()} AS INTEGER) * ${columns}
    + CAST((${lng} + 180) / ${size.width.toExponential()} AS INTEGER)`;
}
