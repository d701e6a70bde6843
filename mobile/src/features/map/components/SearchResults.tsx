import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n';
import { SEARCH_LIMIT } from '../../../services/database/map';
import type { Found } from '../../../services/database/map';
import {
  AppText,
  EmptyView,
  LoadFailure,
  Panel,
} from '../../../shared/components';
import { shadows, space } from '../../../theme';
import type { Search } from '../hooks/useSearch';
import { AssetRow } from './AssetRow';
import { LineRow, PlaceRow, ZoneRow } from './PlaceRows';

interface SearchResultsProps {
  search: Search;
}

function rowOf(found: Found, onPress: () => void): ReactElement {
  if ('asset' in found) {
    return <AssetRow key={found.asset.id} {...found} onPress={onPress} />;
  }
  if ('line' in found) {
    return <LineRow key={found.line.id} {...found} onPress={onPress} />;
  }
  return 'zone' in found ? (
    <ZoneRow key={found.zone.id} {...found} onPress={onPress} />
  ) : (
    <PlaceRow key="place" {...found} onPress={onPress} />
  );
}

export function SearchResults({
  search,
}: SearchResultsProps): ReactElement | null {
  const { t } = useTranslation();
  const { results, hasFailed } = search;
  if (!results && !hasFailed) {
    return null;
  }
  return (
    <Panel
      flush
      role="region"
      aria-label={t('map.results')}
      style={styles.card}
    >
      {hasFailed ? (
        <LoadFailure onRetry={search.retry} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        >
          {results?.map(found => rowOf(found, () => search.choose(found)))}
          {results?.length === 0 && (
            <EmptyView
              icon="search"
              title={t('common.noMatch')}
              hint={t('map.noMatchHint')}
            />
          )}
          {results?.length === SEARCH_LIMIT && (
            <AppText variant="caption" tone="muted" centered>
              {t('map.moreResults')}
            </AppText>
          )}
        </ScrollView>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, overflow: 'hidden', ...shadows.overlay },
  list: { paddingVertical: space.sm },
});
