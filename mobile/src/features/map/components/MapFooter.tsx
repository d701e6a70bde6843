import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n';
import { PushButton, WrapRow } from '../../../shared/components';
import { corners, shadows } from '../../../theme';
import type { MapAddOn } from '../addOns';
import type { MapScreenModel } from '../hooks/useMapScreen';
import { MapPill } from './MapPill';
import { MarkerIcon } from './MarkerIcon';
import { NowButton } from './NowButton';
import { SelectionCard } from './SelectionCard';

interface MapFooterProps {
  screen: MapScreenModel;
  addOns: readonly MapAddOn[];
  nowCount: number | undefined;
  onAdd?(): void;
}

export const floatingPill = { borderRadius: corners.pill, ...shadows.raised };

export function MapFooter({
  screen,
  addOns,
  nowCount,
  onAdd,
}: MapFooterProps): ReactElement {
  const { t } = useTranslation();
  const { filters } = screen;
  return (
    <>
      <SelectionCard screen={screen} />
      <WrapRow style={styles.pills}>
        <NowButton
          count={nowCount}
          isOpen={screen.isNowOpen}
          onPress={screen.toggleNow}
        />
        <MapPill
          role="checkbox"
          aria-checked={filters.isOnlyClosed}
          label={t('map.filters.onlyClosed')}
          isOn={filters.isOnlyClosed}
          onPress={filters.toggleOnlyClosed}
        >
          <MarkerIcon image="valve-closed" size={22} />
        </MapPill>
        {filters.hidden?.length && !filters.isOnlyClosed ? (
          // The chip that hides something may be out of sight.
          <PushButton
            variant="tinted"
            tone="warning"
            icon="eye-off-outline"
            label={t('map.filters.showAll')}
            onPress={filters.showAll}
            style={floatingPill}
          />
        ) : null}
        {onAdd && (
          <PushButton
            icon="add"
            label={t('map.addAsset')}
            onPress={onAdd}
            style={floatingPill}
          />
        )}
        {addOns.map(({ footer }, position) => (
          <Fragment key={position}>{footer}</Fragment>
        ))}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  // Wrapping upwards keeps Now in one place.
  pills: { flexWrap: 'wrap-reverse', pointerEvents: 'box-none' },
});
