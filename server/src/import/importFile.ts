import type { Store } from '../store/types';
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
  const interpreter = new Interpreter(await readSource(path, options), options);
  const rows = interpreter.selectedRows();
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
