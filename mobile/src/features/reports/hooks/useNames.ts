import { useMemo } from 'react';
import { useStaffQuery, useZonesQuery } from '../../../services/state';
import { useFormat } from '../../../shared/utils';

interface Names {
  person(userId: string): string;
  zone(zoneId: string): string;
}

/** Names are blank, not "unknown", in the moment before the directory is read. */
export function useNames(): Names {
  const format = useFormat();
  const { data: staff } = useStaffQuery();
  const { data: zones } = useZonesQuery();
  return useMemo(
    () => ({
      person: id =>
        staff
          ? format.person(id, staff.find(member => member.id === id)?.fullName)
          : '',
      zone: id =>
        zones ? (zones.find(zone => zone.id === id)?.name ?? id) : '',
    }),
    [format, staff, zones],
  );
}
