import { assetTypes, toPoint } from '@waterops/domain';
import type { AssetStatus, AssetType, Point } from '@waterops/domain';
import { findColumns, missingColumn, namedColumn } from '../columns';
import type { Columns, Field } from '../columns';
import type { ImportOptions } from '../options';
import { listed, quoted, RowProblem } from '../problems';
import type { Layout, SourceRow } from '../readers/source';
import { readDiameter, unitOfColumn } from './diameter';
import { readCode, readLinePoints, readName, readZoneId } from './fields';
import { geometrySource } from './geometrySource';
import { projectionFrom } from './projection';
import { boundaryOf, linesOf, pointOf, readShape } from './shapes';
import type { Boundary, Shape } from './shapes';
import { readFlag, readStatus } from './words';

/** What a file says about one record. What it leaves empty is absent. */
export interface Entry {
  code: string;
  zone?: string;
  retired: boolean;
  points: Point[];
}

export interface AssetEntry extends Entry {
  type: AssetType;
  name?: string;
  status: AssetStatus;
}

export interface LineEntry extends Entry {
  diameterMm?: number;
}

export interface ZoneEntry {
  id: string;
  name?: string;
  boundary: Boundary;
  points: Point[];
}

const VALUES_SHOWN = 20;
/** What QGIS, ArcGIS and Excel write where there is no value. */
const EMPTY_MARKS = ['NULL', '<Null>', '#N/A'];

function someValues(rows: readonly SourceRow[], column: number): string {
  const values = [...new Set(rows.map(({ cells }) => cells[column]))];
  const shown = listed(values.slice(0, VALUES_SHOWN)) || 'nothing';
  return values.length > VALUES_SHOWN ? `${shown} and more` : shown;
}

/** Reads a source's rows as records. Each method throws a `RowProblem` for a bad row. */
export class Interpreter {
  private readonly columns: Columns;
  private readonly shapeOf: (row: SourceRow) => Shape;

  constructor(
    private readonly source: Layout,
    private readonly options: ImportOptions,
  ) {
    const columns = findColumns(source.columns, options);
    const { map = {} } = options;
    if (options.as === 'zone') {
      const mappedId = map.zone ? columns.zone : undefined;
      const zoneId = columns.zone === columns.name ? undefined : columns.zone;
      columns.code =
        mappedId ?? columns.code ?? zoneId ?? columns.id ?? columns.name;
      columns.zone = columns.id = undefined;
    }
    if (source.spatial && !(map.geometry || map.lat || map.lng)) {
      columns.geometry = columns.lat = columns.lng = undefined;
    }
    if (columns.code === undefined) {
      throw missingColumn('the code', source.columns, 'Use --map code=COLUMN.');
    }
    const geometryOf = geometrySource(source, columns, options);
    const project = projectionFrom(options.crs ?? source.crs);
    this.columns = columns;
    this.shapeOf = row => readShape(geometryOf(row), project);
  }

  /** `field=column`, as `--map` would spell it. */
  columnsInUse(): string[] {
    return Object.entries(this.columns).flatMap(([field, index]) =>
      index === undefined ? [] : `${field}=${this.source.columns[index]}`,
    );
  }

  /** The rows that match `--where`: any of the values given for a column, in every column named. */
  select(rows: readonly SourceRow[]): SourceRow[] {
    const wanted = new Map<number, string[]>();
    for (const [name, value] of this.options.where ?? []) {
      const column = namedColumn(this.source.columns, name, '--where');
      wanted.set(column, [...(wanted.get(column) ?? []), value]);
    }
    const conditions = [...wanted];
    const selected = rows.filter(
      ({ cells, fault }) =>
        fault ||
        conditions.every(([column, values]) =>
          values.includes(cells[column] ?? ''),
        ),
    );
    if (selected.length === 0) {
      const held = conditions.map(
        ([column]) =>
          `${quoted(this.source.columns[column])} holds ${someValues(rows, column)}.`,
      );
      throw new Error(
        `No row matches --where, which compares values exactly. ${held.join(' ')}`,
      );
    }
    return selected;
  }

  /** A row whose `type` says valve or well, as in an export, is that whatever was assumed. */
  asset(row: SourceRow, assumed: AssetType): AssetEntry {
    const code = readCode(this.identifier(row));
    const stated = this.cell(row, 'type').toLowerCase();
    const type = assetTypes.find(other => other === stated) ?? assumed;
    return {
      code,
      type,
      name: this.name(row),
      zone: this.cell(row, 'zone') || undefined,
      retired: readFlag(this.cell(row, 'retired'), 'retired'),
      points: [pointOf(this.shapeOf(row))],
      status: readStatus(
        this.cell(row, 'status'),
        type,
        this.heading('status'),
      ),
    };
  }

  lines(row: SourceRow): LineEntry[] {
    const code = readCode(this.identifier(row));
    const zone = this.cell(row, 'zone') || undefined;
    const retired = readFlag(this.cell(row, 'retired'), 'retired');
    const diameterMm = readDiameter(
      this.cell(row, 'diameter'),
      this.options.diameterUnit ?? unitOfColumn(this.heading('diameter')),
    );
    return linesOf(this.shapeOf(row)).map((points, part) => ({
      code: part === 0 ? code : readCode(`${code}-${part + 1}`),
      zone,
      retired,
      diameterMm,
      points: readLinePoints(points),
    }));
  }

  zone(row: SourceRow): ZoneEntry {
    const id = readZoneId(this.identifier(row));
    const boundary = boundaryOf(this.shapeOf(row));
    const points = boundary.flat(2).map(toPoint);
    return { id, name: this.name(row), boundary, points };
  }

  private heading(field: Field): string {
    return this.source.columns[this.columns[field] ?? -1] ?? '';
  }

  private cell({ cells }: SourceRow, field: Field): string {
    const column = this.columns[field];
    const text = column === undefined ? '' : (cells[column] ?? '');
    return EMPTY_MARKS.includes(text) ? '' : text;
  }

  private name(row: SourceRow): string | undefined {
    const text = this.cell(row, 'name');
    return text ? readName(text) : undefined;
  }

  private identifier(row: SourceRow): string {
    const { as: kind, map, codePrefix = '' } = this.options;
    const text = this.cell(row, 'code');
    if (row.fault || !text) {
      throw new RowProblem(row.fault ?? 'has no code');
    }
    // A column that is only borrowed as the code, such as a name, was not written as one.
    const isBorrowed = map?.code !== undefined && kind !== 'zone';
    return codePrefix + (isBorrowed ? text.replace(/[\s_]+/g, '-') : text);
  }
}
