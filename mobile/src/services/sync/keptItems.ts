import { limits } from '@waterops/domain';
import { forList, LIST } from '../database/statements';
import type { Statement } from '../database/types';
import type { Services } from '../state/types';

// A device keeps a copy of each item that the server has taken, and so is the
// backup of its own crew's work since the server's last one.

const KEPT_COLUMNS =
  'seq, id, userId, kind, payload, madeAt, subjectId, subjectCode, reportTitle';

/** The device's time and the server's. Neither is trusted alone to say that an item is old. */
export function bothClocks({ clock, serverClock }: Services): number[] {
  return [clock.now(), serverClock.now()];
}

export function keepItems(
  services: Services,
  outcome: string,
  seqs: readonly number[],
): Statement[] {
  return forList(
    `INSERT OR REPLACE INTO keptItems (${KEPT_COLUMNS}, earlierOutcome, keptAt)
      SELECT ${KEPT_COLUMNS}, ?, ? FROM outbox WHERE seq IN ${LIST}`,
    seqs,
    [outcome, Math.max(...bothClocks(services))],
  );
}

export function forgetOldItems(services: Services): Statement {
  return {
    sql: 'DELETE FROM keptItems WHERE keptAt < ?',
    params: [Math.min(...bothClocks(services)) - limits.keptItemsMs],
  };
}

/** Puts every user's kept items back in the outbox, in their old places ahead of newer work. */
export function requeueKeptItems({ serverClock }: Services): Statement[] {
  return [
    // One that is still listed as rejected is sent as it is, and stays listed if it is rejected again.
    {
      sql: `UPDATE outbox SET state = 'pending', verdict = NULL, attempts = 0
        WHERE seq IN (SELECT seq FROM keptItems)`,
    },
    {
      sql: `INSERT OR IGNORE INTO outbox (${KEPT_COLUMNS}, earlierOutcome)
        SELECT ${KEPT_COLUMNS}, earlierOutcome FROM keptItems`,
    },
    {
      sql: 'UPDATE outbox SET lostAt = ?',
      params: [new Date(serverClock.now()).toISOString()],
    },
  ];
}
