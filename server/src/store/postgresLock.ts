import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import type { Tables } from './tables';

/** Any number that no other program on this database locks. */
const WRITE_LOCK = 0x57415452;
const CHECK_HOLDER_MS = 1_000;

export const SERVER_NAME = 'waterops-server';
export const COMMAND_NAME = 'waterops';

/**
 * Ends the session that holds the lock if PostgreSQL has long been waiting for its
 * process, which rolls its write back. An import may think for a while between
 * statements; a server never does. Unlike idle_in_transaction_session_timeout, this
 * also catches a process that froze in the middle of a statement.
 */
const endFrozenHolder = sql`
  select pg_terminate_backend(pid)
  from pg_locks join pg_stat_activity using (pid)
  where locktype = 'advisory' and objid = ${WRITE_LOCK} and granted
    and datname = current_database() and wait_event_type = 'Client'
    and clock_timestamp() - state_change > case application_name
      when ${SERVER_NAME} then interval '5 seconds' else interval '5 minutes' end
`;

/** Waits until every other writer, in any process, has finished or is found frozen. */
export async function takeWriteLock(
  pool: Kysely<Tables>,
  transaction: Kysely<Tables>,
  holderName: string,
): Promise<void> {
  const watch = setInterval(
    // The next check tries again.
    () => endFrozenHolder.execute(pool).catch(() => undefined),
    CHECK_HOLDER_MS,
  );
  await sql`
    select set_config('application_name', ${holderName}, true),
      pg_advisory_xact_lock(${WRITE_LOCK})
  `
    .execute(transaction)
    .finally(() => clearInterval(watch));
}
