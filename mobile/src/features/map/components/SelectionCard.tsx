import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { IconButton, Panel } from '../../../shared/components';
import { shadows } from '../../../theme';
import type { MapScreenModel } from '../hooks/useMapScreen';
import { AssetRow } from './AssetRow';
import { LineRow, PlaceRow } from './PlaceRows';

interface SelectionCardProps {
  screen: MapScreenModel;
}

export function SelectionCard({
  screen,
}: SelectionCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { taps, isWide } = screen;
  const { asset, line, place } = screen.selection;
  // A wide screen shows an asset in its panel.
  const row = asset ? (
    !isWide && (
      <AssetRow asset={asset} onPress={() => taps.chooseAsset(asset)} />
    )
  ) : line ? (
    <LineRow line={line} onPress={() => screen.openLine(line)} />
  ) : (
    place && <PlaceRow place={place} />
  );
  return row ? (
    <Panel flush style={styles.card}>
      <View style={styles.row}>{row}</View>
      <IconButton
        icon="close"
        label={t('map.clearSelection')}
        onPress={() => screen.select({})}
      />
    </Panel>
  ) : null;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', ...shadows.raised },
  row: { flex: 1 },
});
