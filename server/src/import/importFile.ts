import type { Store } from '../store/types';
import { headerScorer } from './columns';
import type { ImportOptions } from './options';
import { assetChanges, lineChanges } from './plan/changes';
import type { Job, Plan } from './plan/plan';
import { planRecords } from './plan/records';
import { planZones } from './plan/zones';
import type { ProgressStream } from './progress';
import { readSource } from './readers';
import { Interpreter } from './rows/interpret';
import { isRefused } from './summary';
import type { ImportSummary } from './summary';

async function openRows(
  path: string,
  options: ImportOptions,
): Promise<Pick<Job, 'interpreter' | 'rows'>> {
  const { rows, ...layout } = await readSource(path, {
    ...options,
    scoreHeader: headerScorer(options),
  });
  const interpreter = new Interpreter(layout, options);
  return { interpreter, rows: interpreter.select(rows) };
}

function planJob(job: Job): Promise<Plan> {
  const { interpreter, options } = job;
  const kind = options.as;
  switch (kind) {
    case 'zone':
      return planZones(job);
    case 'line':
      return planRecords(job, {
        collection: 'waterLines',
        target: 'waterLine',
        entriesOf: row => interpreter.lines(row),
        changesOf: lineChanges,
      });
    default:
      return planRecords(job, {
        collection: 'assets',
        target: 'asset',
        entriesOf: row => [interpreter.asset(row, kind)],
        changesOf: assetChanges,
      });
  }
}

/** Reads and checks the whole file while others go on writing, then writes it in one transaction. */
export async function importFile(
  store: Store,
  path: string,
  options: ImportOptions,
  progress?: ProgressStream,
): Promise<ImportSummary> {
  const { interpreter, rows } = await openRows(path, options);
  const { write, ...outcome } = await planJob({
    store,
    options,
    interpreter,
    rows,
    progress,
  });
  const hasWork = outcome.added + outcome.changed > 0;
  if (hasWork && !options.dryRun && !isRefused(outcome, options)) {
    await store.write(write);
  }
  return { ...outcome, columns: interpreter.columnsInUse() };
}
