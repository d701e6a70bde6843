import type { Refusal, Role, StaffMember } from './records';

export type Actor = Pick<StaffMember, 'id' | 'role' | 'zoneIds'>;

/** Decides both which buttons appear and what the server allows. */
const rolesAllowedTo = {
  operateValves: ['inspector', 'supervisor', 'manager'],
  fileReports: ['inspector', 'supervisor', 'manager'],
  recordChecks: ['inspector', 'supervisor', 'manager'],
  operateWells: ['supervisor', 'manager'],
  operateUnderMaintenance: ['supervisor', 'manager'],
  progressReports: ['supervisor', 'manager'],
  reviewChecks: ['supervisor', 'manager'],
  planJobs: ['supervisor', 'manager'],
  cancelJobs: ['supervisor', 'manager'],
  saveLists: ['supervisor', 'manager'],
  closeReports: ['manager'],
  reopenReports: ['manager'],
  editNetwork: ['manager'],
  reviewHistory: ['manager'],
  coverAllZones: ['manager'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof rolesAllowedTo;

export function can(
  actor: Pick<Actor, 'role'>,
  permission: Permission,
): boolean {
  const allowed: readonly Role[] = rolesAllowedTo[permission];
  return allowed.includes(actor.role);
}

export function coversAllZones(actor: Actor): boolean {
  return actor.zoneIds.length === 0 && can(actor, 'coverAllZones');
}

export function coversZone(actor: Actor, zoneId: string): boolean {
  return coversAllZones(actor) || actor.zoneIds.includes(zoneId);
}

/** Why someone may not use a permission on an asset or line, if they may not. */
export function refusalOn(
  record: { retired: boolean; zoneId: string } | undefined,
  actor: Actor,
  permission: Permission,
): Refusal | undefined {
  if (!record) {
    return 'not_found';
  }
  if (record.retired) {
    return 'retired';
  }
  if (!can(actor, permission)) {
    return 'role';
  }
  return coversZone(actor, record.zoneId) ? undefined : 'zone';
}
