import type { TFunction } from '../../i18n';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const units = [
  ['years', 365 * DAY_MS],
  ['months', 30 * DAY_MS],
  ['days', DAY_MS],
  ['hours', 60 * MINUTE_MS],
  ['minutes', MINUTE_MS],
] as const;

/** "5 minutes ago". Hermes has no RelativeTimeFormat, and date-fns gets Arabic's cases wrong. */
export function ageText(t: TFunction, elapsedMs: number): string {
  const [unit, length] = units.find(([, ms]) => elapsedMs >= ms) ?? [];
  return unit
    ? t(`common.age.${unit}`, { count: Math.floor(elapsedMs / length) })
    : t('common.justNow');
}
