export type AlertKind = 'assigned' | 'news' | 'urgent' | 'hold' | 'released';

/** Something that someone else did, and that the user should hear of. */
export interface Alert {
  /** Of the record that caused it, so that nothing is raised twice. */
  id: string;
  kind: AlertKind;
  /** The report or the job. */
  aboutId: string;
  /** The held valve or well. */
  assetId: string | null;
  actorId: string;
  at: string;
}

export function isAboutJob({ kind }: Alert): boolean {
  return kind === 'hold' || kind === 'released';
}

/**
 * The last row of each table that has been looked at. Rows count as new by their
 * arrival, not their time: a report written offline yesterday is news today.
 */
export interface Marks {
  reports: number;
  reportUpdates: number;
  /** Set during the sync after a restore, when every row comes again. Nothing older is news. */
  madeAfter: string | null;
}

/** `muted`: it stood already at the first sync or before a restore, and is kept only so as not to be raised later. */
export type AlertState = 'new' | 'seen' | 'muted';
