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
  /** The pages up to this number leave history out. */
  horizon?: number;
}

export function writeCheckpoint({
  mark,
  seq,
  reached = seq,
  horizon = 0,
}: Checkpoint): string {
  if (reached < horizon) {
    return `${mark}.${seq}.${reached}.${horizon}`;
  }
  return reached === seq ? `${mark}.${seq}` : `${mark}.${seq}.${reached}`;
}

export function readCheckpoint(text: string): Required<Checkpoint> | undefined {
  const [, mark, seq, reached = seq, horizon = 0] =
    /^([\w-]+)\.(\d{1,15})(?:\.(\d{1,15}))?(?:\.(\d{1,15}))?$/.exec(text) ?? [];
  return mark && Math.max(Number(reached), Number(horizon)) <= Number(seq)
    ? {
        mark,
        seq: Number(seq),
        reached: Number(reached),
        horizon: Number(horizon),
      }
    : undefined;
}
