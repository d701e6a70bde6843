import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { IconButton, SearchField } from '../../../shared/components';
import { space, themedStyles } from '../../../theme';
import type { MapScreenModel } from '../hooks/useMapScreen';
import { FilterStrip } from './FilterStrip';
import { LegendSheet } from './LegendSheet';

interface MapHeaderProps {
  screen: MapScreenModel;
}

const SEARCH_WIDTH = 272;

/** One row. Where it has no room for the filters, they head the legend. */
export function MapHeader({ screen }: MapHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { search, filters, isWide } = screen;
  const hasChips = isWide && !screen.isNowOpen;
  const [isLegendOpen, setLegendOpen] = useState(false);
  const title = t(hasChips ? 'map.legend.title' : 'map.legend.withFilters');
  return (
    <View style={styles.header}>
      <SearchField
        label={t('map.search')}
        value={search.text}
        onChangeText={search.setText}
        onSubmitEditing={search.chooseFirst}
        style={hasChips ? styles.narrowField : styles.field}
      />
      {hasChips && (
        <View style={styles.field}>
          <FilterStrip filters={filters} />
        </View>
      )}
      <IconButton
        icon={hasChips ? 'information-circle-outline' : 'options-outline'}
        label={title}
        onPress={() => setLegendOpen(true)}
      />
      <IconButton
        icon="cloud-download-outline"
        label={t('map.offlineMaps')}
        onPress={screen.openOfflineMaps}
      />
      <LegendSheet
        visible={isLegendOpen}
        title={title}
        onClose={() => setLegendOpen(false)}
      >
        {!hasChips && <FilterStrip filters={filters} />}
      </LegendSheet>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    paddingEnd: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  field: { flex: 1, marginEnd: space.xs },
  narrowField: { width: SEARCH_WIDTH, marginEnd: space.md },
}));
