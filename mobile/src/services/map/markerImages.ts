import { valveKindOf } from '@waterops/domain';
import type { Asset, ValveKind } from '@waterops/domain';
import type { ImageRequireSource } from 'react-native';

/** Bundled, so that markers need no network, sprite sheet or font. `scripts/marker-images.js` draws them. */
export const markerImages: Record<MarkerImage, ImageRequireSource> = {
  'valve-open': require('./images/valve-open.png'),
  'valve-closed': require('./images/valve-closed.png'),
  'valve-unknown': require('./images/valve-unknown.png'),
  'well-running': require('./images/well-running.png'),
  'well-stopped': require('./images/well-stopped.png'),
  'well-unknown': require('./images/well-unknown.png'),
  'unsent-pending': require('./images/unsent-pending.png'),
  'unsent-failed': require('./images/unsent-failed.png'),
  'valve-open-air': require('./images/valve-open-air.png'),
  'valve-closed-air': require('./images/valve-closed-air.png'),
  'valve-unknown-air': require('./images/valve-unknown-air.png'),
  'valve-open-washout': require('./images/valve-open-washout.png'),
  'valve-closed-washout': require('./images/valve-closed-washout.png'),
  'valve-unknown-washout': require('./images/valve-unknown-washout.png'),
  'valve-open-check': require('./images/valve-open-check.png'),
  'valve-closed-check': require('./images/valve-closed-check.png'),
  'valve-unknown-check': require('./images/valve-unknown-check.png'),
  'valve-open-control': require('./images/valve-open-control.png'),
  'valve-closed-control': require('./images/valve-closed-control.png'),
  'valve-unknown-control': require('./images/valve-unknown-control.png'),
  'valve-open-other': require('./images/valve-open-other.png'),
  'valve-closed-other': require('./images/valve-closed-other.png'),
  'valve-unknown-other': require('./images/valve-unknown-other.png'),
  'to-verify': require('./images/to-verify.png'),
  'pin-job': require('./images/pin-job.png'),
  'pin-report': require('./images/pin-report.png'),
};

type ValveImage = `valve-${'open' | 'closed' | 'unknown'}`;

export type MarkerImage =
  | ValveImage
  | `${ValveImage}-${Exclude<ValveKind, 'shutoff'>}`
  | `well-${'running' | 'stopped' | 'unknown'}`
  | `unsent-${'pending' | 'failed'}`
  | `pin-${'job' | 'report'}`
  | 'to-verify';

export function markerImageOf(
  asset: Pick<Asset, 'type' | 'kind' | 'status'>,
): MarkerImage {
  const kind = valveKindOf(asset);
  const ending = kind && kind !== 'shutoff' ? `-${kind}` : '';
  return `${asset.type}-${asset.status}${ending}` as MarkerImage;
}
