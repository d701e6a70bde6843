import { skipToken } from '@reduxjs/toolkit/query';
import type { Asset } from '@waterops/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { SEARCH_LIMIT } from '../../../services/database/map';
import {
  AppText,
  Card,
  EmptyView,
  LoadFailure,
  SearchField,
} from '../../../shared/components';
import { shadows, sizes, space, themedStyles } from '../../../theme';
import { useAssetSearchQuery } from '../queries';
import { AssetRow } from './AssetRow';

interface AssetSearchProps {
  onChoose(asset: Asset): void;
}

export function AssetSearch({ onChoose }: AssetSearchProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const isSearching = text.trim() !== '';
  const { data, currentData, isError, refetch } = useAssetSearchQuery(
    isSearching ? text : skipToken,
  );

  const choose = (asset: Asset | undefined): void => {
    if (asset) {
      setText('');
      Keyboard.dismiss();
      onChoose(asset);
    }
  };

  return (
    <View style={styles.column}>
      <SearchField
        label={t('map.search')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => choose(currentData?.[0])}
        style={styles.field}
      />
      {isSearching && (data || isError) ? (
        <Card flush style={styles.results}>
          <ScrollView
            role="region"
            aria-label={t('map.results')}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          >
            {isError ? (
              <LoadFailure onRetry={refetch} />
            ) : (
              data?.map(asset => (
                <AssetRow
                  key={asset.id}
                  asset={asset}
                  onPress={() => choose(asset)}
                />
              ))
            )}
            {data?.length === 0 && (
              <EmptyView
                icon="search"
                title={t('common.noMatch')}
                hint={t('map.noMatchHint')}
              />
            )}
            {data?.length === SEARCH_LIMIT && (
              <AppText variant="caption" tone="muted" centered>
                {t('map.moreResults')}
              </AppText>
            )}
          </ScrollView>
        </Card>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    gap: space.xs,
    padding: space.md,
    pointerEvents: 'box-none',
  },
  field: { borderColor: colors.rule, ...shadows.raised },
  results: { flexShrink: 1, overflow: 'hidden', ...shadows.overlay },
  list: { paddingVertical: space.sm },
}));
