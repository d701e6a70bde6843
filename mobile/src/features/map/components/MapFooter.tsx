import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { IconButton, Panel, PushButton } from '../../../shared/components';
import { corners, shadows } from '../../../theme';
import type { MapScreenModel } from '../hooks/useMapScreen';
import { useHasAssetsQuery } from '../queries';
import { AssetRow } from './AssetRow';
import { SavedIsolations } from './SavedIsolations';

interface MapFooterProps {
  screen: MapScreenModel;
}

export function MapFooter({ screen }: MapFooterProps): ReactElement {
  const { t } = useTranslation();
  const { data: hasAssets } = useHasAssetsQuery();
  const { filters, selected, addAsset } = screen;
  // A wide screen shows the selection in its panel.
  const card = screen.isWide ? undefined : selected;
  return (
    <>
      {filters.hidden?.length ? (
        // The chip that hides something may have scrolled out of sight.
        <PushButton
          variant="tinted"
          tone="warning"
          icon="eye-off-outline"
          label={t('map.filters.showAll')}
          onPress={filters.showAll}
          style={styles.floating}
        />
      ) : null}
      <SavedIsolations buttonStyle={styles.floating} />
      {addAsset && hasAssets && !card && (
        <PushButton
          icon="add"
          label={t('map.addAsset')}
          onPress={() => addAsset()}
          style={styles.floating}
        />
      )}
      {card && (
        <Panel flush style={styles.selection}>
          <View style={styles.asset}>
            <AssetRow
              asset={card}
              onPress={() => screen.taps.chooseAsset(card)}
            />
          </View>
          <IconButton
            icon="close"
            label={t('map.clearSelection')}
            onPress={screen.clearSelection}
          />
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  floating: {
    alignSelf: 'flex-start',
    borderRadius: corners.pill,
    ...shadows.raised,
  },
  selection: { flexDirection: 'row', alignItems: 'center', ...shadows.raised },
  asset: { flex: 1 },
});
