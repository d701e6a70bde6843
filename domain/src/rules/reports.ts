import type { Rule } from '../kinds/entry';
import type { ReportPayload } from '../kinds/report';
import { can, coversZone, refusalOn } from '../permissions';
import type { Actor, Permission } from '../permissions';
import { reportStatuses } from '../records';
import type {
  Asset,
  Priority,
  Refusal,
  Report,
  ReportStatus,
  StaffMember,
  WaterLine,
} from '../records';
import type { Act } from './act';
import { findRow } from './ledger';
import type { Lookup, Need, RowKey } from './ledger';
import { reviseAsset } from './revisions';

export const openReportStatuses: readonly ReportStatus[] = [
  'new',
  'assigned',
  'in_progress',
];

export const openReportsOnAsset: Lookup<'reports'> = {
  collection: 'reports',
  field: 'assetId',
  only: { field: 'status', values: openReportStatuses },
};

type Naming = Partial<Pick<Report, 'assetId' | 'lineId'>>;

/** The asset or line that a report is about. */
export function subjectKeyOf(
  report: Naming | undefined,
): RowKey<'assets' | 'waterLines'> {
  return report?.lineId
    ? ['waterLines', report.lineId]
    : ['assets', report?.assetId];
}

export function needsOfSubject(report: Naming | undefined): Need[] {
  return [subjectKeyOf(report), [openReportsOnAsset, report?.assetId]];
}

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
export function transitionPermission(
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
  subject: Asset | WaterLine | undefined,
): Refusal | undefined {
  return refusalOn(subject, actor, 'fileReports');
}

export function setMaintenance(
  asset: Asset,
  underMaintenance: boolean,
  act: Act<unknown>,
): Asset[] {
  return asset.underMaintenance === underMaintenance
    ? []
    : [reviseAsset(asset, { underMaintenance }, act)];
}

export const reportRule: Rule<ReportPayload> = {
  refusal: ({ actor, item }, ledger) =>
    reportRefusal(actor, findRow(ledger, subjectKeyOf(item.payload))),
  apply(act, ledger) {
    const { payload } = act.item;
    const { assetId = null, lineId = null, lat = null, lng = null } = payload;
    const { title, description, priority, photoIds } = payload;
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
      lineId,
      lat,
      lng,
      resolvedAt: null,
      photoIds: photoIds ?? [],
    };
    const asset = findRow(ledger, ['assets', assetId]);
    return {
      reports: [report],
      assets:
        asset && locksAsset(priority) ? setMaintenance(asset, true, act) : [],
    };
  },
};
