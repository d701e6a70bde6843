import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import { boundsOf, foldForSearch, toPoint, toPosition } from '@waterops/domain';
import type { Bbox, Point, Zone } from '@waterops/domain';
import { quoted, RowProblem } from '../problems';
import type { Boundary } from '../rows/shapes';

export interface BoundedZone extends Zone {
  /** Empty for a zone with no outline. */
  boundary: Boundary;
}

interface Outline {
  zoneId: string;
  rings: Boundary[number];
  bounds: Bbox;
}

const extent = ({ bounds: [west, south, east, north] }: Outline): number =>
  (east - west) * (north - south);

/** Finds the zone that a cell names, or that a point lies in. */
export class ZoneFinder {
  /** Smallest first, so that a zone drawn inside another wins. */
  readonly outlines: Outline[];
  private readonly index?: Flatbush;
  private readonly idsByText = new Map<string, string[]>();

  constructor(private readonly zones: readonly BoundedZone[]) {
    this.outlines = zones
      .flatMap(({ id, boundary }) =>
        boundary.map(rings => ({
          zoneId: id,
          rings,
          bounds: boundsOf(rings[0].map(toPoint)),
        })),
      )
      .sort((a, b) => extent(a) - extent(b));
    if (this.outlines.length > 0) {
      this.index = new Flatbush(this.outlines.length);
      for (const { bounds } of this.outlines) {
        this.index.add(...bounds);
      }
      this.index.finish();
    }
  }

  /** The id of the zone with this id or name, in any letter case. */
  find(text: string): string | undefined {
    const ids = this.idsByText.get(text) ?? this.search(text);
    this.idsByText.set(text, ids);
    if (ids.length > 1) {
      throw new RowProblem(
        `zone ${quoted(text)} could be ${ids.join(' or ')}. Write its id`,
      );
    }
    return ids[0];
  }

  named(text: string): string {
    const id = this.find(text);
    if (!id) {
      throw new RowProblem(
        `zone ${quoted(text)} does not exist. Add it with: waterops zone add ID NAME`,
      );
    }
    return id;
  }

  /** The zone at the middle of a line, or failing that at any of its points. */
  containing(points: readonly Point[]): string | undefined {
    const before = points[Math.floor((points.length - 1) / 2)];
    const after = points[Math.floor(points.length / 2)];
    let zoneId = this.at({
      lat: (before.lat + after.lat) / 2,
      lng: (before.lng + after.lng) / 2,
    });
    for (const point of points) {
      zoneId ??= this.at(point);
    }
    return zoneId;
  }

  private at(point: Point): string | undefined {
    const position = toPosition(point);
    return this.index
      ?.search(...position, ...position)
      .sort((a, b) => a - b)
      .map(found => this.outlines[found])
      .find(({ rings }) =>
        booleanPointInPolygon(position, {
          type: 'Polygon',
          coordinates: rings,
        }),
      )?.zoneId;
  }

  private search(text: string): string[] {
    const folded = foldForSearch(text);
    const byStrictness = [
      this.zones.filter(({ id }) => id === text),
      this.zones.filter(({ id }) => foldForSearch(id) === folded),
      this.zones.filter(({ name }) => foldForSearch(name) === folded),
    ];
    return (byStrictness.find(found => found.length > 0) ?? []).map(
      ({ id }) => id,
    );
  }
}
