import { can } from '@waterops/domain';
import type { Role, User, Zone } from '@waterops/domain';

type Posting = Pick<User, 'email' | 'role' | 'zoneIds'>;

/** What "all" is stored as: every present zone, or for a manager the empty list that also covers later ones. */
export function everyZone(role: Role, zones: readonly Zone[]): string[] {
  return can({ role }, 'coverAllZones') ? [] : zones.map(zone => zone.id);
}

export function zonesInWords(user: Posting): string {
  return (
    user.zoneIds.join(',') || (can(user, 'coverAllZones') ? 'all' : 'none')
  );
}

/** An empty list of zones means opposite things by role, and is easily left by mistake. */
export function emptyZonesNote(user: Posting): string | undefined {
  if (user.zoneIds.length > 0) {
    return undefined;
  }
  return can(user, 'coverAllZones')
    ? `Note: ${user.email} is a manager with no zones listed, and so acts in all zones, later ones too.`
    : `Note: ${user.email} has no zones, and so can view the network but not act on it.`;
}
