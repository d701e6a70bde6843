import type { Store, Writer } from '../../store/types';
import type { ImportOptions } from '../options';
import type { InvalidRow } from '../problems';
import type { ProgressStream } from '../progress';
import type { SourceRow } from '../readers/source';
import type { Interpreter } from '../rows/interpret';
import type { Tally } from '../summary';

export interface Job {
  store: Store;
  options: ImportOptions;
  interpreter: Interpreter;
  rows: SourceRow[];
  progress?: ProgressStream;
}

/** What an import would do, worked out before it takes the write lock. */
export interface Plan extends Tally {
  invalid: InvalidRow[];
  write(writer: Writer): Promise<void>;
}
