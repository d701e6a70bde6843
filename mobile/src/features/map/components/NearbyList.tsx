import type { Asset } from '@waterops/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import type { DrawnLine } from '../../../services/database/map';
import type { Hits } from '../../../services/map';
import { assetIcons, ListRow } from '../../../shared/components';
import { space } from '../../../theme';
import { diameterText } from '../lineText';
import { useAssetsByIdQuery } from '../queries';
import { AssetRow } from './AssetRow';

interface NearbyListProps {
  hits: Hits;
  onAsset(asset: Asset): void;
  onLine(line: DrawnLine): void;
}

export function NearbyList({
  hits,
  onAsset,
  onLine,
}: NearbyListProps): ReactElement {
  const { t } = useTranslation();
  const { currentData: assets } = useAssetsByIdQuery(
    hits.assets.map(({ id }) => id),
  );
  return (
    <View style={styles.list}>
      {assets?.map(asset => (
        <AssetRow key={asset.id} asset={asset} onPress={() => onAsset(asset)} />
      ))}
      {assets &&
        hits.lines.map(line => (
          <ListRow
            bare
            trailing={false}
            key={line.id}
            icon={assetIcons.waterLine}
            title={line.code}
            meta={joinFacts(
              t('common.type.waterLine'),
              diameterText(t, line.diameterMm),
            )}
            onPress={() => onLine(line)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.md },
});
