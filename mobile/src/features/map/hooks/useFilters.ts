import { useState } from 'react';
import type { MapFilter } from '../../../services/database/map';
import { useRemembered } from './useRemembered';

export interface Filters {
  /** Null until the remembered choice is read. */
  hidden: readonly MapFilter[] | null;
  toggle(filter: MapFilter): void;
  showAll(): void;
}

export const NONE_HIDDEN: readonly MapFilter[] = [];

export function useFilters(): Filters {
  const [remembered, remember] = useRemembered<readonly MapFilter[]>('hidden');
  const [chosen, setChosen] = useState<readonly MapFilter[]>();
  const hidden =
    chosen ?? (remembered === null ? NONE_HIDDEN : remembered) ?? null;

  const choose = (next: readonly MapFilter[]): void => {
    setChosen(next);
    remember(next);
  };
  return {
    hidden,
    toggle: filter =>
      choose(
        hidden?.includes(filter)
          ? hidden.filter(other => other !== filter)
          : [...(hidden ?? []), filter],
      ),
    showAll: () => choose(NONE_HIDDEN),
  };
}
