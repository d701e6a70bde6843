import { coversZone } from '@waterops/domain';
import { useStaffQuery, useUser, useZonesQuery } from '../../../services/state';
import type { Choice } from '../../../shared/components';

type DirectoryChoices = Record<
  'people' | 'zones' | 'ownZones',
  Choice<string>[]
>;

export function useDirectoryChoices(): DirectoryChoices {
  const user = useUser();
  const { data: staff = [] } = useStaffQuery();
  const { data: allZones = [] } = useZonesQuery();
  const zones = allZones.map(({ id, name }) => ({ value: id, label: name }));
  return {
    people: staff.map(({ id, fullName }) => ({ value: id, label: fullName })),
    zones,
    ownZones: zones.filter(zone => coversZone(user, zone.value)),
  };
}
