import type { Rule } from '../kinds/entry';
import type { UpdatePayload } from '../kinds/reportUpdate';
import { can, coversZone } from '../permissions';
import type { Asset, Refusal, Report, WaterLine } from '../records';
import type { Act } from './act';
import { cameAfter, findSuperseding, isUnseen, stampFields } from './conflicts';
import { findRow, findRows } from './ledger';
import type { Changes, Ledger, Stamp } from './ledger';
import {
  canBeAssigned,
  isOpenStatus,
  locksAsset,
  openReportsOnAsset,
  setMaintenance,
  subjectKeyOf,
  transitionPermission,
} from './reports';
import { revise } from './revisions';

type UpdateAct = Act<UpdatePayload>;

/** The stamp of the last resolve, close or reopening. */
const MILESTONE = 'milestone';

/** Whether there is more to an update than a change of status. */
export function hasContent(update: {
  text: string;
  photoIds?: readonly string[] | null;
}): boolean {
  return Boolean(update.text || update.photoIds?.length);
}

function reportWithSubject(
  act: UpdateAct,
  ledger: Ledger,
): { report: Report; subject: Asset | WaterLine } | undefined {
  const report = ledger.reports.get(act.item.payload.reportId);
  const subject = report && findRow(ledger, subjectKeyOf(report));
  return subject && { report, subject };
}

/** It undoes no work and lifts no lock, so nothing supersedes it. */
function closesResolved({ item }: UpdateAct, report: Report): boolean {
  return report.status === 'resolved' && item.payload.statusChange === 'closed';
}

/** After a restore nobody can tell what the actor had seen, so a later change that they may make stands. */
function followsInLostHistory(
  act: UpdateAct,
  report: Report,
  milestone: Stamp,
): boolean {
  const { statusChange } = act.item.payload;
  const needed =
    statusChange && transitionPermission(report.status, statusChange);
  return Boolean(
    act.lostAt &&
    needed &&
    can(act.actor, needed) &&
    !cameAfter(milestone, act),
  );
}

/** A resolve, close or reopening that the actor had not seen, and that voids their change. */
function unseenMilestone(
  act: UpdateAct,
  report: Report,
  ledger: Ledger,
): Stamp | undefined {
  const milestone = ledger.stamps.reports.get(report.id)?.[MILESTONE];
  return milestone &&
    !closesResolved(act, report) &&
    !followsInLostHistory(act, report, milestone) &&
    isUnseen(milestone, act, act.item.payload.baseVersion, report.version)
    ? milestone
    : undefined;
}

function updateRefusal(act: UpdateAct, ledger: Ledger): Refusal | undefined {
  const { statusChange, assigneeId } = act.item.payload;
  if (statusChange === 'assigned' && !assigneeId) {
    return 'invalid';
  }
  const found = reportWithSubject(act, ledger);
  if (!found) {
    return 'not_found';
  }
  const { report, subject } = found;
  const leastNeeded = statusChange
    ? transitionPermission('new', statusChange)
    : 'fileReports';
  if (!can(act.actor, leastNeeded ?? 'progressReports')) {
    return 'role';
  }
  if (!coversZone(act.actor, subject.zoneId)) {
    return 'zone';
  }
  // A change overtaken by a milestone was a fair one when made: it is superseded, not refused.
  if (!statusChange || unseenMilestone(act, report, ledger)) {
    return undefined;
  }
  const needed = transitionPermission(report.status, statusChange);
  const assignee = assigneeId ? ledger.users.get(assigneeId) : undefined;
  if (!needed) {
    return 'bad_transition';
  }
  if (needed === 'reopenReports' && subject.retired) {
    return 'retired';
  }
  if (!can(act.actor, needed)) {
    return 'role';
  }
  return assigneeId && !(assignee && canBeAssigned(assignee, subject.zoneId))
    ? 'bad_transition'
    : undefined;
}

function updateSuperseding(act: UpdateAct, ledger: Ledger): Stamp | undefined {
  const { reportId, statusChange, baseVersion } = act.item.payload;
  const report = ledger.reports.get(reportId);
  if (!report || !statusChange || closesResolved(act, report)) {
    return undefined;
  }
  const stamps = ledger.stamps.reports.get(reportId);
  return (
    unseenMilestone(act, report, ledger) ??
    findSuperseding(stamps, ['status'], act, baseVersion, report.version)
  );
}

function applyUpdate(act: UpdateAct, ledger: Ledger): Changes {
  const found = reportWithSubject(act, ledger);
  if (!found) {
    return {};
  }
  const { report } = found;
  const { text, statusChange = null, assigneeId = null } = act.item.payload;
  const status = statusChange ?? report.status;
  const wasOpen = isOpenStatus(report.status);
  const isOpen = isOpenStatus(status);
  const reopened = isOpen && !wasOpen;
  const finished = wasOpen && !isOpen;
  const next = revise(
    report,
    {
      status,
      assigneeId: assigneeId ?? report.assigneeId,
      ...(finished && { resolvedAt: act.at }),
      ...(reopened && { resolvedAt: null }),
    },
    act,
  );

  if (statusChange) {
    const fields = wasOpen && isOpen ? ['status'] : ['status', MILESTONE];
    stampFields(ledger, 'reports', next, fields, act);
  }
  const asset = findRow(ledger, ['assets', report.assetId]);
  const wasLastOpen = (): boolean =>
    findRows(ledger, openReportsOnAsset, report.assetId).length === 1;
  let assets: Asset[] = [];
  if (asset && reopened && locksAsset(next.priority)) {
    assets = setMaintenance(asset, true, act);
  } else if (asset && finished && wasLastOpen()) {
    assets = setMaintenance(asset, false, act);
  }
  const update = {
    id: act.item.id,
    reportId: report.id,
    authorId: act.actor.id,
    text,
    statusChange,
    assigneeId,
    createdAt: act.at,
    reopened,
    photoIds: act.item.payload.photoIds ?? [],
  };
  return { reports: [next], reportUpdates: [update], assets };
}

export const reportUpdateRule: Rule<UpdatePayload> = {
  refusal: updateRefusal,
  superseding: updateSuperseding,
  apply: applyUpdate,
  // The text and photos are kept, without the change of status beside them.
  applySuperseded(act, ledger) {
    const { item } = act;
    const payload = { ...item.payload, statusChange: null, assigneeId: null };
    return hasContent(payload)
      ? applyUpdate({ ...act, item: { ...item, payload } }, ledger)
      : {};
  },
};
