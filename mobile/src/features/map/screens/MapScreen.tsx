import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { IconButton, SearchField } from '../../../shared/components';
import { space, themedStyles } from '../../../theme';
import { AssetDetailPanel } from '../../assets';
import { FilterStrip } from '../components/FilterStrip';
import { LegendSheet } from '../components/LegendSheet';
import { LocateButton } from '../components/LocateButton';
import { MapFooter } from '../components/MapFooter';
import { NetworkMap } from '../components/NetworkMap';
import { NetworkState } from '../components/NetworkState';
import { SearchResults } from '../components/SearchResults';
import { TapSheet } from '../components/TapSheet';
import { useMapScreen } from '../hooks/useMapScreen';

const PANEL_WIDTH = 400;
const SEARCH_WIDTH = 320;

export function MapScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const screen = useMapScreen();
  const { filters, location, taps, search, selectedId, isWide } = screen;
  const [isLegendOpen, setLegendOpen] = useState(false);

  // A phone's map is small, so these stand beside the search field instead of over it.
  const variant = isWide ? 'floating' : 'plain';
  const aids = (
    <>
      <IconButton
        variant={variant}
        icon="information-circle-outline"
        label={t('map.legend.title')}
        onPress={() => setLegendOpen(true)}
      />
      <IconButton
        variant={variant}
        icon="cloud-download-outline"
        label={t('map.offlineMaps')}
        onPress={screen.openOfflineMaps}
      />
    </>
  );
  const controls = (
    <>
      {isWide && aids}
      <LocateButton location={location} />
    </>
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.header, isWide && styles.wideHeader]}>
        <View style={[styles.search, isWide && styles.searchColumn]}>
          <SearchField
            label={t('map.search')}
            value={search.text}
            onChangeText={search.setText}
            onSubmitEditing={search.chooseFirst}
            style={styles.field}
          />
          {!isWide && aids}
        </View>
        <FilterStrip filters={filters} />
      </View>
      <View style={styles.body}>
        <View style={styles.stage}>
          <NetworkMap
            focus={screen.focus}
            hidden={filters.hidden}
            selected={screen.selected}
            selectedLine={taps.isSheetOpen ? taps.line : undefined}
            fix={location.fix}
            controls={controls}
            footer={<MapFooter screen={screen} />}
            onPress={taps.tap}
            onAssetPress={taps.chooseAsset}
            onLongPress={screen.addAsset}
            onViewportChange={screen.followViewport}
          />
          <View style={styles.over}>
            <NetworkState onAddAsset={screen.addAsset} />
          </View>
          <View style={[styles.over, isWide && styles.resultsColumn]}>
            <SearchResults search={search} />
          </View>
        </View>
        <AssetDetailPanel
          assetId={isWide ? selectedId : undefined}
          style={styles.panel}
          onClose={screen.clearSelection}
        />
      </View>
      <TapSheet taps={taps} />
      <LegendSheet
        visible={isLegendOpen}
        onClose={() => setLegendOpen(false)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    gap: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  wideHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: space.sm,
  },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    paddingEnd: space.xs,
  },
  field: { flex: 1, marginEnd: space.xs },
  searchColumn: { width: SEARCH_WIDTH, paddingEnd: space.sm },
  resultsColumn: { width: PANEL_WIDTH },
  body: { flex: 1, flexDirection: 'row' },
  stage: { flex: 1 },
  over: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: '100%',
    padding: space.md,
    pointerEvents: 'box-none',
  },
  panel: { width: PANEL_WIDTH, borderStartWidth: 1, borderColor: colors.rule },
}));
