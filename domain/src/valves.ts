import type { Asset, KnownStatus, ValveKind } from './records';

type Kinded = Pick<Asset, 'type' | 'kind'>;
type WithNormal = Kinded & Pick<Asset, 'normalStatus'>;

/** How each kind of valve stands unless its `normalStatus` says otherwise. */
export const usualStatusByKind: Partial<Record<ValveKind, KnownStatus>> = {
  shutoff: 'open',
  washout: 'closed',
};

/** Null for a well. */
export function valveKindOf({ type, kind }: Kinded): ValveKind | null {
  return type === 'valve' ? (kind ?? 'shutoff') : null;
}

export function isShutoff(asset: Kinded): boolean {
  return valveKindOf(asset) === 'shutoff';
}

/** Whether a main's water runs through it. An air valve or a washout only hangs on the main. */
export function isInLine(asset: Kinded): boolean {
  const kind = valveKindOf(asset);
  return kind === 'shutoff' || kind === 'check' || kind === 'control';
}

/** Whether its last check rules it out: it lets water by, or is not closed and cannot be. */
export function cannotStopWater({
  condition,
  status,
}: Pick<Asset, 'condition' | 'status'>): boolean {
  return (
    condition === 'passing' ||
    ((condition === 'seized' || condition === 'not_found') &&
      status !== 'closed')
  );
}

export function normalStatusOf(asset: WithNormal): KnownStatus | null {
  const kind = valveKindOf(asset);
  return asset.normalStatus ?? (kind && usualStatusByKind[kind]) ?? null;
}

export function isOffNormal(
  asset: WithNormal & Pick<Asset, 'status'>,
): boolean {
  const normal = normalStatusOf(asset);
  return (
    normal !== null && asset.status !== 'unknown' && asset.status !== normal
  );
}
