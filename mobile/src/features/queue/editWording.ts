import type { Edit } from '@waterops/domain';
import { joinFacts } from '../../i18n';
import type { TFunction } from '../../i18n';
import type { Formats } from '../../shared/utils';

export function editVerb({
  baseVersion,
  changes,
}: Edit): 'create' | 'retire' | 'change' {
  if (changes.retired) {
    return 'retire';
  }
  return baseVersion === 0 ? 'create' : 'change';
}

export function describeChanges(
  t: TFunction,
  format: Formats,
  edit: Edit,
  zoneName: (zoneId: string) => string,
): string {
  const { code, zoneId, diameterMm } = edit.changes;
  const shared = [
    code,
    zoneId && t('queue.change.zone', { zone: zoneName(zoneId) }),
    typeof diameterMm === 'number' &&
      t('queue.change.diameter', { diameter: diameterMm }),
  ];
  if (edit.target === 'waterLine') {
    const { points, inlet } = edit.changes;
    return joinFacts(
      ...shared,
      points && t('queue.change.points', { points: points.length }),
      inlet && t('common.inlet'),
    );
  }
  const { name, status, lat, lng, locationNote } = edit.changes;
  const { kind, kindLabel, normalStatus, turns, closes } = edit.changes;
  return joinFacts(
    ...shared,
    name,
    status && t(`common.status.${status}`),
    lat !== undefined && lng !== undefined && format.coordinates({ lat, lng }),
    kind && t(`common.valveKind.${kind}`),
    kindLabel,
    normalStatus && t(`common.normally.${normalStatus}`),
    typeof turns === 'number' && t('common.turns', { count: turns }),
    closes && t(`common.closes.${closes}`),
    locationNote,
  );
}
