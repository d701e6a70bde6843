import type { Store, Writer } from '../../store/types';
import type { ImportOptions } from '../options';
import type { ProgressStream } from '../progress';
import type { SourceRow } from '../readers/source';
import type { Identity, Interpreter } from '../rows/interpret';
import type { Outcome } from '../summary';

export interface Job {
  store: Store;
  options: ImportOptions;
  interpreter: Interpreter;
  rows: SourceRow[];
  /** Of every row in the file. Only a dry run needs them. */
  identities?: Identity[];
  progress?: ProgressStream;
}

/** What an import would do, worked out before it takes the write lock. */
export interface Plan extends Outcome {
  /** None if there is nothing to write. */
  write?(writer: Writer): Promise<void>;
}
