import type { TFunction } from '../../i18n';

const METRES_PER_KILOMETRE = 1_000;

export function diameterText(t: TFunction, diameterMm: number | null): string {
  return diameterMm === null
    ? t('map.line.unknownDiameter')
    : t('map.line.millimetres', { value: diameterMm });
}

export function lengthText(t: TFunction, metres: number): string {
  return Math.round(metres) < METRES_PER_KILOMETRE
    ? t('map.line.metres', { value: Math.round(metres) })
    : t('map.line.kilometres', {
        value: (metres / METRES_PER_KILOMETRE).toFixed(2),
      });
}
