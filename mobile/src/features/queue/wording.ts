import type { Edit } from '@waterops/domain';
import { joinFacts } from '../../i18n';
import type { TFunction } from '../../i18n';
import { MAX_ATTEMPTS } from '../../services/sync';
import type { QueueEntry, Rejection } from '../../services/sync';
import type { Formats } from '../../shared/utils';

function editVerb({
  baseVersion,
  changes,
}: Edit): 'create' | 'retire' | 'change' {
  if (changes.retired) {
    return 'retire';
  }
  return baseVersion === 0 ? 'create' : 'change';
}

/** What the user did and to what: "Close V-12". */
export function describeAction(
  t: TFunction,
  { item, subjectCode: code }: QueueEntry,
): string {
  switch (item.kind) {
    case 'command':
      return t(`queue.item.command.${item.payload.action}`, { code });
    case 'report':
      return t('queue.item.report', { code });
    case 'reportUpdate':
      return t(`queue.item.update.${item.payload.statusChange ?? 'text'}`, {
        code,
      });
    case 'assetEdit':
      return t(`queue.item.${item.payload.target}.${editVerb(item.payload)}`, {
        code,
      });
  }
}

/** What the user wrote or entered, which after a rejection may exist nowhere else. */
export function describeContent(
  t: TFunction,
  format: Formats,
  { item, reportTitle }: QueueEntry,
  zoneName: (zoneId: string) => string,
): string[] {
  const present = (...texts: (string | null | undefined)[]): string[] =>
    texts.flatMap(text => text || []);
  switch (item.kind) {
    case 'command':
      return present(item.payload.note);
    case 'report':
      return present(item.payload.title, item.payload.description);
    case 'reportUpdate':
      return present(reportTitle, item.payload.text);
    case 'assetEdit':
      return present(describeChanges(t, format, item.payload, zoneName));
  }
}

function describeChanges(
  t: TFunction,
  format: Formats,
  edit: Edit,
  zoneName: (zoneId: string) => string,
): string {
  const { code, zoneId } = edit.changes;
  const shared = [
    code,
    zoneId && t('queue.change.zone', { zone: zoneName(zoneId) }),
  ];
  if (edit.target === 'waterLine') {
    const { points, diameterMm } = edit.changes;
    return joinFacts(
      ...shared,
      points && t('queue.change.points', { points: points.length }),
      typeof diameterMm === 'number' &&
        t('queue.change.diameter', { diameter: diameterMm }),
    );
  }
  const { name, status, lat, lng } = edit.changes;
  return joinFacts(
    ...shared,
    name,
    status && t(`common.status.${status}`),
    lat !== undefined && lng !== undefined && format.coordinates({ lat, lng }),
  );
}

function describeRejection(
  t: TFunction,
  format: Formats,
  { reason, detail, supersededBy }: Rejection,
): string {
  if (reason === 'not permitted') {
    return t('queue.why.refused', {
      cause: t(`common.block.${detail ?? 'invalid'}`),
    });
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
  if (!isOnline) {
    return t('queue.why.offline');
  }
  if (entry.heldBack) {
    return t('queue.why.heldBack', { code: entry.subjectCode });
  }
  return state === 'pending' && nextAttemptAt
    ? t('queue.why.backingOff', {
        cause,
        next: attempts + 1,
        attempts: MAX_ATTEMPTS,
        time: format.time(nextAttemptAt),
      })
    : t('queue.why.sending');
}
