import type { TFunction } from '../../i18n';
import { MAX_ATTEMPTS } from '../../services/sync';
import type { QueueEntry, Rejection } from '../../services/sync';
import type { Formats } from '../../shared/utils';

function describeRejection(
  t: TFunction,
  format: Formats,
  { reason, detail, supersededBy }: Rejection,
): string {
  if (reason !== 'superseded') {
    return detail
      ? t('queue.why.refused', { cause: t(`common.block.${detail}`) })
      : t('queue.why.refusedUnexplained');
  }
  return supersededBy
    ? t('queue.why.supersededBy', {
        person: format.person(supersededBy.userId, supersededBy.name),
        time: format.dateTime(supersededBy.at),
      })
    : t('queue.why.superseded');
}

/** Why the item waits, or why it was refused. */
export function describeState(
  t: TFunction,
  format: Formats,
  entry: QueueEntry,
  isOnline: boolean,
): string {
  const { state, rejection, lastError, attempts, nextAttemptAt } = entry;
  const cause = t(`queue.error.${lastError ?? 'server'}`);
  if (rejection) {
    return describeRejection(t, format, rejection);
  }
  if (state === 'failed') {
    return t('queue.why.failed', { cause, attempts: MAX_ATTEMPTS });
  }
  if (lastError === 'newer_server' || lastError === 'subject') {
    return cause;
  }
  if (!isOnline) {
    return t('queue.why.offline');
  }
  if (entry.heldBack) {
    return t('queue.why.heldBack', {
      code: entry.subjectCode || entry.reportTitle,
    });
  }
  return state === 'pending' && nextAttemptAt
    ? t('queue.why.backingOff', {
        cause,
        next: attempts + 1,
        attempts: MAX_ATTEMPTS,
        time: format.time(nextAttemptAt),
      })
    : t(entry.isResend ? 'queue.why.resending' : 'queue.why.sending');
}
