import type { Asset, ListStep } from '@waterops/domain';
import { useListedAssetsQuery } from '../../../services/jobs';

export interface ListedStep extends ListStep {
  asset: Asset;
  place: number;
}

/** The steps whose assets are on this device. */
export function useListedSteps(steps: readonly ListStep[]): ListedStep[] {
  const { data = [] } = useListedAssetsQuery(
    steps.map(step => step.assetId).sort(),
  );
  const assets = new Map(data.map(asset => [asset.id, asset]));
  return steps.flatMap((step, place) => {
    const asset = assets.get(step.assetId);
    return asset ? { ...step, asset, place } : [];
  });
}
