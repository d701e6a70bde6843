import type { ItemOf } from '../items';
import { can, coversZone } from '../permissions';
import type { Actor, Permission } from '../permissions';
import { reportStatuses } from '../records';
import type {
  Asset,
  Priority,
  Refusal,
  Report,
  ReportStatus,
  StaffMember,
} from '../records';
import { findSuperseding, isUnseen, stampFields } from './conflicts';
import type { Act, Ledger, Stamp } from './ledger';
import { revise, reviseAsset } from './revisions';
import type { Changes } from './revisions';

type ReportAct = Act<ItemOf<'report'>>;
type UpdateAct = Act<ItemOf<'reportUpdate'>>;

/** The stamp of the last resolve, close or reopening. */
const MILESTONE = 'milestone';

export const openReportStatuses: readonly ReportStatus[] = [
  'new',
  'assigned',
  'in_progress',
];

export function isOpenStatus(status: ReportStatus): boolean {
  return openReportStatuses.includes(status);
}

export function locksAsset(priority: Priority): boolean {
  return priority === 'high' || priority === 'urgent';
}

export function canBeAssigned(member: StaffMember, zoneId: string): boolean {
  return member.active && coversZone(member, zoneId);
}

/** The permission that a change of status needs, or none if it is never possible. */
function transitionPermission(
  from: ReportStatus,
  to: ReportStatus,
): Permission | undefined {
  if (from === 'closed' || to === 'new') {
    return undefined;
  }
  if (to === 'closed') {
    return 'closeReports';
  }
  if (from === 'resolved') {
    return to === 'resolved' ? undefined : 'reopenReports';
  }
  return 'progressReports';
}

/** The buttons to show on a report. Assigning again hands it to someone else. */
export function transitionsOffered(
  actor: Actor,
  from: ReportStatus,
): ReportStatus[] {
  return reportStatuses.filter(to => {
    const permission = transitionPermission(from, to);
    return (
      permission && can(actor, permission) && (to !== from || to === 'assigned')
    );
  });
}

export function reportRefusal(
  actor: Actor,
  asset: Asset | undefined,
): Refusal | undefined {
  if (!asset) {
    return 'not_found';
  }
  if (asset.retired) {
    return 'retired';
  }
  if (!can(actor, 'fileReports')) {
    return 'role';
  }
  return coversZone(actor, asset.zoneId) ? undefined : 'zone';
}

function reportWithAsset(
  act: UpdateAct,
  ledger: Ledger,
): { report: Report; asset: Asset } | undefined {
  const report = ledger.reports.get(act.item.payload.reportId);
  const asset = report && ledger.assets.get(report.assetId);
  return asset && { report, asset };
}

/** A resolve, close or reopening that the actor had not seen, and that voids their change. */
function unseenMilestone(
  act: UpdateAct,
  report: Report,
  ledger: Ledger,
): Stamp | undefined {
  const { statusChange, baseVersion } = act.item.payload;
  const milestone = ledger.stamps.reports.get(report.id)?.[MILESTONE];
  const closesResolved =
    report.status === 'resolved' && statusChange === 'closed';
  return milestone &&
    !closesResolved &&
    isUnseen(milestone, act, baseVersion, report.version)
    ? milestone
    : undefined;
}

export function updateRefusal(
  act: UpdateAct,
  ledger: Ledger,
): Refusal | undefined {
  const { statusChange, assigneeId } = act.item.payload;
  if (statusChange === 'assigned' && !assigneeId) {
    return 'invalid';
  }
  const found = reportWithAsset(act, ledger);
  if (!found) {
    return 'not_found';
  }
  const { report, asset } = found;
  const leastNeeded = statusChange
    ? transitionPermission('new', statusChange)
    : 'fileReports';
  if (!can(act.actor, leastNeeded ?? 'progressReports')) {
    return 'role';
  }
  if (!coversZone(act.actor, asset.zoneId)) {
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
  if (needed === 'reopenReports' && asset.retired) {
    return 'retired';
  }
  if (!can(act.actor, needed)) {
    return 'role';
  }
  return assigneeId && !(assignee && canBeAssigned(assignee, asset.zoneId))
    ? 'bad_transition'
    : undefined;
}

export function updateSuperseding(
  act: UpdateAct,
  ledger: Ledger,
): Stamp | undefined {
  const { reportId, statusChange, baseVersion } = act.item.payload;
  const report = ledger.reports.get(reportId);
  if (!report || !statusChange) {
    return undefined;
  }
  const contested = isOpenStatus(statusChange) ? ['status'] : [];
  return (
    unseenMilestone(act, report, ledger) ??
    findSuperseding(
      ledger.stamps.reports.get(reportId),
      contested,
      act,
      baseVersion,
      report.version,
    )
  );
}

function setMaintenance(
  ledger: Ledger,
  asset: Asset,
  underMaintenance: boolean,
  act: Act,
): Asset[] {
  return asset.underMaintenance === underMaintenance
    ? []
    : [reviseAsset(ledger, asset, { underMaintenance }, act)];
}

export function applyReport(act: ReportAct, ledger: Ledger): Changes {
  const { assetId, title, description, priority } = act.item.payload;
  const report: Report = {
    id: act.item.id,
    assetId,
    title,
    description,
    priority,
    status: 'new',
    createdBy: act.actor.id,
    assigneeId: null,
    createdAt: act.at,
    updatedAt: act.at,
    version: 1,
  };
  ledger.reports.set(report.id, report);
  const asset = ledger.assets.get(assetId);
  return {
    reports: [report],
    assets:
      asset && locksAsset(priority)
        ? setMaintenance(ledger, asset, true, act)
        : [],
  };
}

function hasOpenReport(ledger: Ledger, assetId: string): boolean {
  for (const report of ledger.reports.values()) {
    if (report.assetId === assetId && isOpenStatus(report.status)) {
      return true;
    }
  }
  return false;
}

export function applyUpdate(act: UpdateAct, ledger: Ledger): Changes {
  const found = reportWithAsset(act, ledger);
  if (!found) {
    return {};
  }
  const { report, asset } = found;
  const { text, statusChange = null, assigneeId = null } = act.item.payload;
  const next = revise(
    report,
    {
      status: statusChange ?? report.status,
      assigneeId: assigneeId ?? report.assigneeId,
    },
    act,
  );
  ledger.reports.set(next.id, next);

  const wasOpen = isOpenStatus(report.status);
  const isOpen = isOpenStatus(next.status);
  if (statusChange) {
    stampFields(
      ledger,
      'reports',
      next,
      wasOpen && isOpen ? ['status'] : ['status', MILESTONE],
      act,
    );
  }
  let assets: Asset[] = [];
  if (isOpen && !wasOpen && locksAsset(next.priority)) {
    assets = setMaintenance(ledger, asset, true, act);
  } else if (wasOpen && !isOpen && !hasOpenReport(ledger, asset.id)) {
    assets = setMaintenance(ledger, asset, false, act);
  }
  const update = {
    id: act.item.id,
    reportId: report.id,
    authorId: act.actor.id,
    text,
    statusChange,
    assigneeId,
    createdAt: act.at,
  };
  return { reports: [next], reportUpdates: [update], assets };
}

/** Keeps what the user wrote when the change of status beside it was superseded. */
export function applyUpdateText(act: UpdateAct, ledger: Ledger): Changes {
  const payload = { ...act.item.payload, statusChange: null, assigneeId: null };
  return payload.text
    ? applyUpdate({ ...act, item: { ...act.item, payload } }, ledger)
    : {};
}
