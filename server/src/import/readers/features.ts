import { ATTRIBUTE_PREFIX } from '../../export/choices';
import { importLimits } from '../options';
import { cellText, checkRowCount, checkSize, FileProblem } from './source';
import type { Source, SourceRow } from './source';

export interface LooseFeature {
  id?: unknown;
  properties?: Record<string, unknown> | null;
  geometry?: unknown;
}

type Batches<T> = Iterable<T[]> | AsyncIterable<T[]>;

const COLUMNS_MAX = 2_000;

/** Features need not share their properties, so the columns are all that occur. */
export async function featureSource(
  batches: Batches<LooseFeature | null>,
  idColumn = 'id',
): Promise<Source> {
  const indexes = new Map<string, number>();
  const rows: SourceRow[] = [];
  let [characters, isIdAProperty] = [0, false];

  function put(cells: string[], name: string, value: unknown): void {
    if (
      !indexes.has(name) &&
      indexes.set(name, indexes.size).size > COLUMNS_MAX
    ) {
      throw new FileProblem(`The file has more than ${COLUMNS_MAX} columns.`);
    }
    const text = cellText(value);
    cells[indexes.get(name)!] = text;
    characters += text.length;
  }

  function cellsOf({ id, properties }: LooseFeature): string[] {
    const cells = new Array<string>(indexes.size);
    if (id !== undefined) {
      put(cells, idColumn, id);
    }
    for (const [name, value] of Object.entries(properties ?? {})) {
      isIdAProperty ||= name === idColumn;
      // An export nests a record's attributes, which a CSV spreads over columns.
      if (name === 'attributes' && typeof value === 'object') {
        for (const [heading, text] of Object.entries(value ?? {})) {
          put(cells, ATTRIBUTE_PREFIX + heading, text);
        }
      } else {
        put(cells, name, value);
      }
    }
    return cells;
  }

  for await (const features of batches) {
    for (const feature of features) {
      const cells = cellsOf(feature ?? {});
      rows.push({
        number: rows.length + 1,
        cells,
        geometry: feature?.geometry,
      });
    }
    checkRowCount(rows.length);
    checkSize(characters, importLimits.unzippedMegabytes);
  }
  return {
    columns: [...indexes.keys()],
    rows,
    spatial: true,
    rowIdColumn: isIdAProperty ? undefined : idColumn,
  };
}
