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
