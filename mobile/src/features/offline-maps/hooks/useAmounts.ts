import { useTranslation } from '../../../i18n';
import { useFormat } from '../../../shared/utils';

interface Amounts {
  size(bytes: number): string;
  tiles(count: number): string;
}

const MEGABYTE = 1e6;
const GIGABYTE = 1e9;
// Anything at all must not read as nothing.
const LEAST_SHOWN = 0.1 * MEGABYTE;

export function useAmounts(): Amounts {
  const { t } = useTranslation();
  const { number } = useFormat();
  return {
    size: bytes =>
      bytes >= GIGABYTE
        ? t('offlineMaps.gigabytes', { amount: number(bytes / GIGABYTE) })
        : t('offlineMaps.megabytes', {
            amount: number((bytes && Math.max(bytes, LEAST_SHOWN)) / MEGABYTE),
          }),
    tiles: count => t('offlineMaps.tiles', { count, amount: number(count) }),
  };
}
