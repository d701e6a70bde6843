import { lengthInMetres } from '@waterops/domain';
import type { Stretch } from '@waterops/domain';
import { joinFacts } from '../../i18n';
import type { TFunction } from '../../i18n';
import { lengthText } from '../map';

export function distinct(
  stretches: readonly Stretch[],
  field: 'code' | 'zoneId',
): string[] {
  return [...new Set(stretches.map(stretch => stretch[field]))].sort();
}

/** "3 lines · 420 m". */
export function extentText(
  t: TFunction,
  stretches: readonly Stretch[],
): string {
  const metres = stretches.reduce(
    (sum, { points }) => sum + lengthInMetres(points),
    0,
  );
  return joinFacts(
    t('isolation.dry.lines', { count: distinct(stretches, 'code').length }),
    lengthText(t, metres),
  );
}
