import { limits } from '@waterops/domain';
import type { Store } from '../store/types';
import { findColumns, importScorer } from './columns';
import { systemToConvert } from './gdal/crs';
import { reproject } from './gdal/reproject';
import type { ImportOptions } from './options';
import { planAssets, planLines } from './plan/network';
import type { Job, Plan } from './plan/plan';
import { planZones } from './plan/zones';
import { tryRow } from './problems';
import type { InvalidRow } from './problems';
import type { ProgressStream } from './progress';
import { readSource } from './readers';
import type { SourceRow } from './readers/source';
import { Cells } from './rows/cells';
import { geometrySource } from './rows/geometrySource';
import type { GeometryOf } from './rows/geometrySource';
import { Interpreter } from './rows/interpret';
import { selectRows } from './rows/where';
import { isRefused } from './summary';
import type { ImportSummary } from './summary';

async function inDegrees(
  rows: readonly SourceRow[],
  geometryOf: GeometryOf,
  crs: string,
): Promise<GeometryOf> {
  for (const row of rows) {
    const problems: InvalidRow[] = [];
    tryRow(row.number, problems, () => (row.geometry = geometryOf(row)));
    row.fault ??= problems[0]?.cause;
  }
  await reproject(rows, crs);
  return row => row.geometry;
}

async function openRows(
  path: string,
  options: ImportOptions,
): Promise<
  Pick<Job, 'interpreter' | 'rows' | 'identities'> & { cells: Cells }
> {
  const { rows: allRows, ...layout } = await readSource(path, {
    ...options,
    scoreHeader: importScorer(options),
  });
  const rows = selectRows({ ...layout, rows: allRows }, options);
  const columns = findColumns({ ...layout, rows }, options);
  const cells = new Cells(layout.columns, columns, options);
  const geometryOf = geometrySource(layout, columns, options);
  const crs = systemToConvert(options.crs, layout.crs);
  const interpreter = new Interpreter(
    cells,
    crs ? await inDegrees(rows, geometryOf, crs) : geometryOf,
    layout,
  );
  const identities = options.dryRun
    ? allRows.map(row => interpreter.identity(row))
    : undefined;
  return { cells, interpreter, rows, identities };
}

function planJob(job: Job): Promise<Plan> {
  const kind = job.options.as;
  switch (kind) {
    case 'zone':
      return planZones(job);
    case 'line':
      return planLines(job);
    default:
      return planAssets(job, kind);
  }
}

/** Reads and checks the whole file while others go on writing, then writes it in one transaction. */
export async function importFile(
  store: Store,
  path: string,
  options: ImportOptions,
  progress?: ProgressStream,
): Promise<ImportSummary> {
  const { cells, ...opened } = await openRows(path, options);
  const { write, ...outcome } = await planJob({
    store,
    options,
    progress,
    ...opened,
  });
  if (write && !options.dryRun && !isRefused(outcome, options)) {
    await store.write(write);
  }
  const cutRows = [...opened.interpreter.attributes.cutRows];
  if (cutRows.length > 0) {
    outcome.notes.push(
      `Rows whose other columns were cut to ${limits.attributeTextMax} characters each and ${limits.attributesLengthMax} in all: ${cutRows.length}, such as row ${cutRows[0]}.`,
    );
  }
  return { ...outcome, columns: cells.columnsInUse() };
}
