import { toPoint } from '@waterops/domain';
import type {
  AssetFields,
  AssetType,
  LineFields,
  Point,
} from '@waterops/domain';
import { columnsOf } from '../../export/datasets';
import type { ImportedRow } from '../../store/importedRow';
import { headingKey, namedColumn } from '../headings';
import { RowProblem } from '../problems';
import type { Layout, SourceRow } from '../readers/source';
import { assetFieldReader } from './assetFields';
import { Attributes } from './attributes';
import type { Cells } from './cells';
import {
  plainKey,
  readCode,
  readLinePoints,
  readName,
  readNote,
  readZoneId,
} from './fields';
import type { GeometryOf } from './geometrySource';
import { boundaryOf, linesOf, linkOf, pointOf, readShape } from './shapes';
import type { Boundary, Shape } from './shapes';
import { readDiameter, readFlag, unitOfColumn } from './values';
import { isMissing, remembering, typeMeant } from './words';

export type Fields = Partial<AssetFields & LineFields> & { retired?: boolean };

/** A row has a code, a key or both. Each begins with the code prefix. */
export interface Identity {
  code?: string;
  key?: string;
}

/** What a file says about one record. What it leaves empty is undefined. */
export interface Entry extends Identity {
  type: ImportedRow['type'];
  zone?: string;
  retired?: boolean;
  points: Point[];
  fields: Fields;
  /** The stretch of pipe that a valve was drawn as. */
  link?: Point[];
  /** The record that an export wrote this row from. */
  exportedId?: string;
  /** The row's own code, where this is one of its later parts. */
  partOf?: string;
  /** The key to find its record by, where that is known to differ. Empty if it has no record yet. */
  formerKey?: string;
}

export interface ZoneEntry {
  id: string;
  name?: string;
  boundary: Boundary;
  points: Point[];
}

/** No file but an export has all of these, spelt so. */
const EXPORT_MARKS = ['code', 'zoneId', 'updatedBy'];

/** Reads a source's rows as records. Each method throws a `RowProblem` for a bad row. */
export class Interpreter {
  readonly isExport: boolean;
  /** Whether the key is an id that nobody vouched for, and may be a mere row number. */
  readonly isKeyGuessed: boolean;
  readonly keyHeading: string;
  readonly keyPrefix: string;
  readonly isOmitted: (heading: string) => boolean;
  readonly attributes: Attributes;
  private readonly assetFieldsOf;
  private readonly zoneOf;
  private readonly diameterOf;
  private readonly inletOf;

  constructor(
    private readonly cells: Cells,
    private readonly geometryOf: GeometryOf,
    { rowIdColumn }: Layout,
  ) {
    const { headings, columns, options } = cells;
    this.keyHeading = cells.heading('key');
    this.keyPrefix = options.codePrefix?.toUpperCase() ?? '';
    const omitted = new Set(options.omit?.map(headingKey));
    this.isOmitted = remembering(heading => omitted.has(headingKey(heading)));
    const hasOwnKey = headingKey(this.keyHeading) !== 'key';
    this.isExport = EXPORT_MARKS.every(mark => headings.includes(mark));
    this.isKeyGuessed = hasOwnKey && !options.map?.key;
    // The file's own id stays among the attributes, where staff can see it.
    const used = {
      ...columns,
      type: -1,
      kind: -1,
      key: hasOwnKey ? -1 : columns.key,
    };
    const exported = this.isExport
      ? columnsOf(options.as === 'line' ? 'lines' : 'assets')
      : [];
    const dropped = new Set([
      ...Object.values(used),
      ...exported.map(heading => headings.indexOf(heading)),
      ...(options.omit ?? []).map(name =>
        namedColumn(headings, name, '--omit'),
      ),
    ]);
    this.attributes = new Attributes(
      headings,
      column =>
        !dropped.has(column) &&
        (headings[column] !== rowIdColumn || column === columns.key),
    );
    this.assetFieldsOf = assetFieldReader(cells);
    this.zoneOf = cells.reader(
      'zone',
      text => text,
      text => !text,
    );
    this.inletOf = cells.reader('inlet', text => readFlag(text, 'inlet'));
    this.diameterOf = cells.reader('diameter', text =>
      readDiameter(
        text,
        options.diameterUnit ?? unitOfColumn(cells.heading('diameter')),
      ),
    );
  }

  /** Unchecked, so that even an invalid row can be told to be in the file. */
  identity(row: SourceRow): Identity {
    const { as: kind, map, codePrefix = '' } = this.cells.options;
    const [text, key] = [
      this.cells.text(row, 'code'),
      this.cells.text(row, 'key'),
    ];
    // A column that is only borrowed as the code, such as a name, was not written as one.
    const isBorrowed = map?.code !== undefined && kind !== 'zone';
    const code = isBorrowed ? text.replace(/[\s_]+/g, '-') : text;
    return {
      code: code ? codePrefix + code : undefined,
      key: key ? this.keyPrefix + plainKey(key) : undefined,
    };
  }

  /** A row whose `type` says valve or well, as in an export, is that whatever was assumed. */
  asset(row: SourceRow, assumed: AssetType): Entry {
    const { code, key } = this.checkedIdentity(row);
    const { columns } = this.cells;
    const stated = typeMeant(this.cells.text(row, 'type'));
    const type = stated ?? assumed;
    const fields: Fields = this.assetFieldsOf(row, type);
    fields.diameterMm = this.diameterOf(row);
    fields.attributes = this.attributes.of(row, [
      stated && columns.type,
      type === 'valve' && columns.kind,
    ]);
    const shape = this.shapeOf(row);
    const link = linkOf(shape);
    const points = [pointOf(shape, link)];
    return {
      type,
      code,
      key,
      zone: this.zoneOf(row),
      retired: this.isRetired(row),
      points,
      fields,
      link,
      exportedId: this.exportedId(row),
    };
  }

  lines(row: SourceRow): Entry[] {
    const { code, key } = this.checkedIdentity(row);
    const fields = {
      diameterMm: this.diameterOf(row),
      inlet: this.inletOf(row),
      attributes: this.attributes.of(row),
    };
    return linesOf(this.shapeOf(row)).map((points, part) => ({
      type: 'line',
      code: code && part > 0 ? readCode(`${code}-${part + 1}`) : code,
      key: key && part > 0 ? `${key}#${part + 1}` : key,
      zone: this.zoneOf(row),
      retired: this.isRetired(row),
      points: readLinePoints(points),
      fields,
      ...(part > 0 ? { partOf: code } : { exportedId: this.exportedId(row) }),
    }));
  }

  zone(row: SourceRow): ZoneEntry {
    const id = readZoneId(this.requiredIdentity(row).code!);
    const boundary = boundaryOf(this.shapeOf(row));
    const points = boundary.flat(2).map(toPoint);
    return {
      id,
      name: readName(this.cells.text(row, 'name'), 'name'),
      boundary,
      points,
    };
  }

  private exportedId({ cells }: SourceRow): string | undefined {
    return this.isExport ? cells[this.cells.headings.indexOf('id')] : undefined;
  }

  private shapeOf(row: SourceRow): Shape {
    return readShape(this.geometryOf(row));
  }

  private isRetired(row: SourceRow): boolean {
    const text = this.cells.text(row, 'retired');
    return !isMissing(text) && readFlag(text, 'retired');
  }

  private requiredIdentity(row: SourceRow): Identity {
    const identity = this.identity(row);
    if (row.fault || !(identity.code ?? identity.key)) {
      const lacking = this.cells.columns.code === undefined ? 'key' : 'code';
      throw new RowProblem(row.fault ?? `has no ${lacking}`);
    }
    return identity;
  }

  private checkedIdentity(row: SourceRow): Identity {
    const { code, key } = this.requiredIdentity(row);
    return { code: code && readCode(code), key: key && readNote(key, 'key') };
  }
}
