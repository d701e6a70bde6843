import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../services/state';
import { selectConnection } from '../../../services/sync';
import {
  AppText,
  EmptyView,
  Panel,
  ProgressBar,
  PushButton,
} from '../../../shared/components';
import { shadows, sizes } from '../../../theme';
import { useHasAssetsQuery } from '../queries';

interface NetworkStateProps {
  onAddAsset?(): void;
}

/** Says why the map is bare: the network is still arriving, or there is none. */
export function NetworkState({
  onAddAsset,
}: NetworkStateProps): ReactElement | null {
  const { t } = useTranslation();
  const { firstSyncProgress, online } = useAppSelector(selectConnection);
  const { data: hasAssets, isFetching } = useHasAssetsQuery();

  if (firstSyncProgress !== null) {
    return (
      <Panel style={styles.card}>
        <AppText variant="strong">{t('map.firstSync.title')}</AppText>
        <ProgressBar
          label={t('map.firstSync.title')}
          fraction={firstSyncProgress}
        />
        <AppText variant="caption" tone="muted">
          {t(online ? 'map.firstSync.hint' : 'map.firstSync.waiting')}
        </AppText>
      </Panel>
    );
  }
  return hasAssets === false && !isFetching ? (
    <Panel flush style={styles.card}>
      <EmptyView
        icon="valve"
        title={t('map.empty.title')}
        hint={t(onAddAsset ? 'map.empty.managerHint' : 'map.empty.hint')}
      >
        {onAddAsset && (
          <PushButton
            icon="add"
            label={t('map.addAsset')}
            onPress={() => onAddAsset()}
          />
        )}
      </EmptyView>
    </Panel>
  ) : null;
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    ...shadows.raised,
  },
});
