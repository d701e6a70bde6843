import { cellText } from './source';
import type { Source } from './source';

export interface LooseFeature {
  id?: unknown;
  properties?: Record<string, unknown> | null;
  geometry?: unknown;
}

/** Features need not share their properties, so the columns are all that occur. */
export function featureSource(
  features: Iterable<LooseFeature | null>,
  crs?: string,
): Source {
  const indexes = new Map<string, number>();
  const rows = Array.from(features, (feature, position) => {
    const cells: string[] = [];
    const properties =
      feature?.id === undefined
        ? feature?.properties
        : { id: feature.id, ...feature.properties };
    for (const [name, value] of Object.entries(properties ?? {})) {
      const index = indexes.get(name) ?? indexes.size;
      indexes.set(name, index);
      cells[index] = cellText(value);
    }
    return { number: position + 1, cells, geometry: feature?.geometry };
  });
  return { columns: [...indexes.keys()], rows, spatial: true, crs };
}
