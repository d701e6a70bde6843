import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import type { OfflineArea } from '../../../services/basemap';
import {
  AppText,
  Badge,
  Dialog,
  IconButton,
  ListRow,
  PushButton,
  WrapRow,
} from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { space } from '../../../theme';
import type { Tone } from '../../../theme';
import { useAmounts } from '../hooks/useAmounts';
import type { AreaStanding } from '../hooks/useOfflineMaps';
import { ProgressRing } from './ProgressRing';

interface AreaRowProps {
  area: OfflineArea;
  standing: AreaStanding;
  onResume(): void;
  onRemove(): void;
}

const standingTones: Record<AreaStanding, Tone> = {
  saved: 'success',
  downloading: 'brand',
  waiting: 'neutral',
  retrying: 'warning',
  interrupted: 'warning',
  noSpace: 'danger',
  outdated: 'warning',
};

export function AreaRow({
  area,
  standing,
  onResume,
  onRemove,
}: AreaRowProps): ReactElement {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const amounts = useAmounts();
  const [isConfirming, setConfirming] = useState(false);
  const { name, done, total, downloadedAt } = area;
  const isUnfinished = standing !== 'saved' && standing !== 'outdated';
  const isStopped = ['retrying', 'interrupted', 'noSpace'].includes(standing);
  const question = isUnfinished ? 'confirmCancel' : 'confirmDelete';

  return (
    <>
      <ListRow
        testID="offline-area"
        icon="map-outline"
        title={name}
        meta={joinFacts(
          amounts.tiles(area.tileCount),
          amounts.size(area.bytes),
          downloadedAt && dateTime(downloadedAt),
        )}
        trailing={
          <View style={styles.trailing}>
            {isUnfinished && (
              <ProgressRing
                label={t('offlineMaps.progress', { name })}
                share={done / total}
              />
            )}
            <IconButton
              icon={isUnfinished ? 'close' : 'trash-outline'}
              label={t(`offlineMaps.${isUnfinished ? 'cancel' : 'delete'}`, {
                name,
              })}
              onPress={() => setConfirming(true)}
            />
          </View>
        }
      >
        <WrapRow>
          <Badge
            label={t(`offlineMaps.state.${standing}`)}
            tone={standingTones[standing]}
          />
        </WrapRow>
        {standing === 'outdated' && (
          <AppText variant="caption" tone="muted">
            {t('offlineMaps.outdatedHint')}
          </AppText>
        )}
        {isStopped && area.cause ? (
          <AppText variant="caption" tone="muted">
            {t('offlineMaps.cause', { cause: area.cause })}
          </AppText>
        ) : null}
        {isStopped && (
          <PushButton
            variant="tinted"
            icon="download-outline"
            label={t('offlineMaps.resume')}
            onPress={onResume}
          />
        )}
      </ListRow>
      <Dialog
        visible={isConfirming}
        icon="trash-outline"
        tone="danger"
        title={t(`offlineMaps.${question}.title`, { name })}
        message={t(`offlineMaps.${question}.message`)}
        closeLabel={t('offlineMaps.keep')}
        onClose={() => setConfirming(false)}
        confirm={{
          label: t(`offlineMaps.${question}.action`),
          onPress() {
            setConfirming(false);
            onRemove();
          },
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
