/**
 * A point in the server's history: a number of the change counter, and the random
 * mark of the commit that took it. A database that goes back in time uses the
 * numbers again, but never the marks. A sync cursor is such a point.
 */
export interface Checkpoint {
  mark: string;
  seq: number;
  /**
   * How far the pages have got, if not to `seq`. A page leaves out the rows that
   * changed later, so even an early one is right only in the history it was read from.
   */
  reached?: number;
}

export function writeCheckpoint({
  mark,
  seq,
  reached = seq,
}: Checkpoint): string {
  return reached === seq ? `${mark}.${seq}` : `${mark}.${seq}.${reached}`;
}

export function readCheckpoint(text: string): Checkpoint | undefined {
  const [, mark, seq, reached = seq] =
    /^([\w-]+)\.(\d{1,15})(?:\.(\d{1,15}))?$/.exec(text) ?? [];
  return mark && Number(reached) <= Number(seq)
    ? { mark, seq: Number(seq), reached: Number(reached) }
    : undefined;
}
