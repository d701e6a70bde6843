import { isoTime } from '../clock';
import type { AccountEventRow } from '../store/tables';
import type { Reader, Writer } from '../store/types';

export async function recordAccountEvent(
  writer: Writer,
  userId: string,
  event: AccountEventRow['event'],
  now: number,
  detail = '',
): Promise<void> {
  const seq = writer.nextSeq('accountEvents');
  await writer.insertRows('accountEvents', [
    { seq, userId, event, detail, at: isoTime(now) },
  ]);
}

export function accountEventsOf(
  { db }: Reader,
  userId: string,
): Promise<Pick<AccountEventRow, 'at' | 'event' | 'detail'>[]> {
  return db
    .selectFrom('accountEvents')
    .select(['at', 'event', 'detail'])
    .where('userId', '=', userId)
    .orderBy('seq')
    .execute();
}
