import type { AssetType } from '@waterops/domain';

/** What imports have brought for one asset or line. It tells a file's changes from the app's. */
export interface ImportedRow {
  /** The record's id. */
  id: string;
  type: AssetType | 'line';
  /** The file's own id for the row, after any code prefix. */
  key: string | null;
  /** The code that the file gave, which the app may have changed since. Null if the import made one up. */
  code: string | null;
  /** The same for all records from one file, under whatever names it has come. */
  source: string;
  /** JSON text: the last value brought for each field. Null while those are the ones in the judged item of the same id, which created the record. */
  fields: string | null;
}
