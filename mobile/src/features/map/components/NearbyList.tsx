import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hits } from '../../../services/map';
import { space } from '../../../theme';
import type { Taps } from '../hooks/useTaps';
import { useAssetsByIdQuery } from '../queries';
import { AssetRow } from './AssetRow';
import { LineRow, PinRow } from './PlaceRows';

interface NearbyListProps {
  hits: Hits;
  taps: Taps;
}

export function NearbyList({ hits, taps }: NearbyListProps): ReactElement {
  const { currentData: assets } = useAssetsByIdQuery(
    hits.assets.map(({ id }) => id),
  );
  return (
    <View style={styles.list}>
      {hits.pins.map(pin => (
        <PinRow key={pin.id} pin={pin} onPress={() => taps.choosePin(pin)} />
      ))}
      {assets?.map(asset => (
        <AssetRow
          key={asset.id}
          asset={asset}
          onPress={() => taps.chooseAsset(asset)}
        />
      ))}
      {assets &&
        hits.lines.map(line => (
          <LineRow
            key={line.id}
            line={line}
            onPress={() => taps.chooseLine(line, taps.at)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.md },
});
