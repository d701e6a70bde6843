import type { MapFilter } from '../../../services/database/map';
import { useChoice } from './useRemembered';

export interface Filters {
  /** Null until the remembered choice is read. */
  hidden: readonly MapFilter[] | null;
  isOnlyClosed: boolean;
  toggle(filter: MapFilter): void;
  toggleOnlyClosed(): void;
  showAll(): void;
}

export const NONE_HIDDEN: readonly MapFilter[] = [];
const ALL_BUT_CLOSED: readonly MapFilter[] = ['well', 'open', 'unknown'];

export function useFilters(): Filters {
  const [hidden, choose] = useChoice('hidden', NONE_HIDDEN);
  const isOnlyClosed =
    hidden?.length === ALL_BUT_CLOSED.length &&
    ALL_BUT_CLOSED.every(filter => hidden.includes(filter));
  return {
    hidden,
    isOnlyClosed,
    toggle: filter =>
      choose(
        hidden?.includes(filter)
          ? hidden.filter(other => other !== filter)
          : [...(hidden ?? []), filter],
      ),
    toggleOnlyClosed: () => choose(isOnlyClosed ? NONE_HIDDEN : ALL_BUT_CLOSED),
    showAll: () => choose(NONE_HIDDEN),
  };
}
