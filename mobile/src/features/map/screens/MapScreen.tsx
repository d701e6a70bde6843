import { useDeferredValue, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { answerOnly } from '../../../services/state';
import { IconButton } from '../../../shared/components';
import { space, themedStyles } from '../../../theme';
import { AssetDetailPanel } from '../../assets';
import type { MapAddOn } from '../addOns';
import { LocateButton } from '../components/LocateButton';
import { MapFooter } from '../components/MapFooter';
import { MapHeader } from '../components/MapHeader';
import { NetworkMap } from '../components/NetworkMap';
import { NetworkState } from '../components/NetworkState';
import { NowList } from '../components/NowList';
import { SearchResults } from '../components/SearchResults';
import { TapSheet } from '../components/TapSheet';
import { useAddOns } from '../hooks/useAddOns';
import { useMapScreen } from '../hooks/useMapScreen';
import { useNowList } from '../hooks/useNowList';
import { useHasAssetsQuery } from '../queries';

interface MapScreenProps {
  addOns: readonly MapAddOn[];
}

const PANEL_WIDTH = 400;
const NOW_WIDTH = 380;
/** Out of reach of screen readers, and in a browser of the Tab key too. */
const covered = { 'aria-hidden': true, inert: true };

export function MapScreen({ addOns }: MapScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const screen = useMapScreen(addOns);
  const { selection, location, taps, addAsset, isWide, isNowOpen } = screen;
  const inSheet = taps.isSheetOpen && taps.line ? taps : undefined;
  const { pins, overlay } = useAddOns(addOns, inSheet?.at ?? selection.place);
  const now = useNowList(pins, isNowOpen);
  const { data: hasAssets } = useHasAssetsQuery(undefined, {
    selectFromResult: answerOnly,
  });

  // Once opened the list stays mounted, so that Back returns to the same row.
  const [hasOpenedNow, setOpenedNow] = useState(false);
  if (isNowOpen && !hasOpenedNow) {
    setOpenedNow(true);
  }
  // A resized map is slow to draw, so the list shows over it first.
  const isListed = useDeferredValue(isNowOpen && now.items !== undefined);
  const leavesRoom =
    isWide &&
    isNowOpen &&
    (isListed || now.count === undefined || now.hasFailed);

  const onAdd =
    addAsset && hasAssets ? () => addAsset(selection.place) : undefined;
  const controls = (
    <>
      {onAdd && !isWide && (
        <IconButton
          variant="floating"
          tone="brand"
          icon="add-circle"
          label={t('map.addAsset')}
          onPress={onAdd}
        />
      )}
      <LocateButton location={location} />
    </>
  );

  return (
    <View style={styles.row}>
      {hasOpenedNow && (
        <View
          style={[
            styles.now,
            isWide && styles.nowBeside,
            !isNowOpen && styles.away,
          ]}
        >
          <NowList
            isOpen={isNowOpen}
            now={now}
            actions={addOns.flatMap(addOn => addOn.nowAction ?? [])}
            onAsset={assetId => screen.select({ assetId })}
            onPin={taps.choosePin}
            onClose={screen.toggleNow}
          />
        </View>
      )}
      <View
        style={[styles.stage, leavesRoom && styles.pastNow]}
        {...(isNowOpen && !isWide && covered)}
      >
        <MapHeader screen={screen} />
        <View style={styles.row}>
          <View style={styles.stage}>
            <NetworkMap
              focus={screen.focus}
              hidden={screen.filters.hidden}
              selected={selection.asset}
              selectedLine={inSheet?.line ?? selection.line}
              pins={pins}
              overlay={overlay}
              fix={location.fix}
              controls={controls}
              footer={
                <MapFooter
                  screen={screen}
                  addOns={addOns}
                  nowCount={now.count}
                  onAdd={isWide ? onAdd : undefined}
                />
              }
              onPress={taps.tap}
              onAssetPress={taps.chooseAsset}
              onLongPress={addAsset}
              onViewportChange={screen.followViewport}
            />
            <View style={styles.over}>
              <NetworkState onAddAsset={addAsset} />
            </View>
            <View style={[styles.over, isWide && styles.resultsColumn]}>
              <SearchResults search={screen.search} />
            </View>
          </View>
          <AssetDetailPanel
            assetId={isWide ? screen.selectedId : undefined}
            style={styles.panel}
            onClose={() => screen.select({})}
          />
        </View>
      </View>
      <TapSheet taps={taps} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  stage: { flex: 1, backgroundColor: colors.page },
  over: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: '100%',
    padding: space.md,
    pointerEvents: 'box-none',
  },
  resultsColumn: { width: PANEL_WIDTH },
  panel: { width: PANEL_WIDTH, borderStartWidth: 1, borderColor: colors.rule },
  now: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: '100%',
    zIndex: 1,
  },
  nowBeside: { width: NOW_WIDTH, borderEndWidth: 1, borderColor: colors.rule },
  pastNow: { marginStart: NOW_WIDTH },
  away: { display: 'none' },
}));
