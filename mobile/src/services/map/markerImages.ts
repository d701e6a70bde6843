import type { Asset } from '@waterops/domain';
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
};

export type MarkerImage =
  | `valve-${'open' | 'closed' | 'unknown'}`
  | `well-${'running' | 'stopped' | 'unknown'}`
  | `unsent-${'pending' | 'failed'}`;

export function markerImageOf({
  type,
  status,
}: Pick<Asset, 'type' | 'status'>): MarkerImage {
  return `${type}-${status}` as MarkerImage;
}
