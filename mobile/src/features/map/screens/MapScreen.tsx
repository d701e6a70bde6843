import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { IconButton } from '../../../shared/components';
import { sizes, space, themedStyles } from '../../../theme';
import { AssetDetailPanel } from '../../assets';
import { AssetSearch } from '../components/AssetSearch';
import { FilterStrip } from '../components/FilterStrip';
import { LegendSheet } from '../components/LegendSheet';
import { MapFooter } from '../components/MapFooter';
import { NetworkMap } from '../components/NetworkMap';
import { NetworkState } from '../components/NetworkState';
import { TapSheet } from '../components/TapSheet';
import { useMapScreen } from '../hooks/useMapScreen';

const PANEL_WIDTH = 400;
const SEARCH_HEIGHT = space.md + sizes.target + space.sm;

export function MapScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const screen = useMapScreen();
  const { filters, location, taps, selectedId } = screen;
  const [isLegendOpen, setLegendOpen] = useState(false);

  const controls = (
    <>
      <IconButton
        variant="floating"
        icon="information-circle-outline"
        label={t('map.legend.title')}
        onPress={() => setLegendOpen(true)}
      />
      <IconButton
        variant="floating"
        icon="cloud-download-outline"
        label={t('map.offlineMaps')}
        onPress={screen.openOfflineMaps}
      />
      {location.isOffered && (
        <IconButton
          variant="floating"
          tone="brand"
          icon="locate"
          label={t('map.myLocation')}
          disabled={location.isLocating}
          onPress={location.locate}
        />
      )}
    </>
  );

  return (
    <View style={styles.screen}>
      <View style={styles.stage}>
        {filters.hidden && (
          <NetworkMap
            focus={screen.focus}
            hidden={filters.hidden}
            selectedAsset={screen.selected}
            selectedLine={taps.isSheetOpen ? taps.line : undefined}
            fix={location.fix}
            topInset={SEARCH_HEIGHT + sizes.target}
            controls={controls}
            footer={<MapFooter screen={screen} />}
            onPress={(_point, hits) => taps.tap(hits)}
            onLongPress={screen.addAsset}
            onViewportChange={screen.followViewport}
          />
        )}
        <View style={styles.belowSearch}>
          <FilterStrip filters={filters} />
          <NetworkState onAddAsset={screen.addAsset} />
        </View>
        <AssetSearch onChoose={screen.showAsset} />
      </View>
      {screen.isWide && selectedId ? (
        <View style={styles.panel}>
          <AssetDetailPanel
            key={selectedId}
            assetId={selectedId}
            onClose={screen.clearSelection}
          />
        </View>
      ) : null}
      <TapSheet taps={taps} />
      <LegendSheet
        visible={isLegendOpen}
        onClose={() => setLegendOpen(false)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  stage: { flex: 1 },
  belowSearch: {
    position: 'absolute',
    top: SEARCH_HEIGHT,
    start: 0,
    maxWidth: '100%',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  panel: { width: PANEL_WIDTH, borderStartWidth: 1, borderColor: colors.rule },
}));
