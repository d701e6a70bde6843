/**
 * A point in the server's history: a number of the change counter, and the random
 * mark of the commit that took it. A database that goes back in time uses the
 * numbers again, but never the marks. A sync cursor is such a point.
 */
export interface Checkpoint {
  mark: string;
  seq: number;
}

export function writeCheckpoint({ mark, seq }: Checkpoint): string {
  return `${mark}.${seq}`;
}

export function readCheckpoint(text: string): Checkpoint | undefined {
  const [, mark, seq] = /^([^.]+)\.(\d{1,15})$/.exec(text) ?? [];
  return mark ? { mark, seq: Number(seq) } : undefined;
}
