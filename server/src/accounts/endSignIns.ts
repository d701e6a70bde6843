import type { AccountEventRow } from '../store/tables';
import type { Writer } from '../store/types';
import { recordAccountEvent } from './events';

/** All of a user's sign-ins, unless the id of one is given. */
interface WhichSignIns {
  userId: string;
  only?: string;
  except?: string;
}

/** Returns how many ended. */
export async function endSignIns(
  writer: Writer,
  { userId, only, except = '' }: WhichSignIns,
  why: AccountEventRow['event'],
  now: number,
): Promise<number> {
  const { numDeletedRows } = await writer.db
    .deleteFrom('signIns')
    .where(only ? 'id' : 'userId', '=', only ?? userId)
    .where('id', '<>', except)
    .executeTakeFirstOrThrow();
  writer.nextSeq('signIns');
  await recordAccountEvent(writer, userId, why, now);
  return Number(numDeletedRows);
}
