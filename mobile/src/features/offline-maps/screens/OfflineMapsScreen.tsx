import { offlineLimits } from '@waterops/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import {
  EmptyView,
  ListRow,
  ListSkeleton,
  LoadFailure,
  Notice,
  Page,
  PushButton,
} from '../../../shared/components';
import { AreaDrawer } from '../components/AreaDrawer';
import { AreaRow } from '../components/AreaRow';
import { useAmounts } from '../hooks/useAmounts';
import { useOfflineMaps } from '../hooks/useOfflineMaps';

export function OfflineMapsScreen(): ReactElement {
  const { t } = useTranslation();
  const { size } = useAmounts();
  const maps = useOfflineMaps();
  const { areas, source, blocker, freeBytes } = maps;
  const [isDrawing, setDrawing] = useState(false);

  if (isDrawing && source && areas) {
    return (
      <AreaDrawer
        source={source}
        areas={areas}
        onClose={() => setDrawing(false)}
      />
    );
  }

  return (
    <Page
      title={t('offlineMaps.title')}
      subtitle={t('offlineMaps.subtitle')}
      footer={
        <PushButton
          icon="add"
          label={t('offlineMaps.add')}
          disabled={!source || blocker !== undefined}
          onPress={() => setDrawing(true)}
        />
      }
    >
      {blocker && (
        <Notice
          tone={blocker === 'noSpace' ? 'danger' : 'neutral'}
          message={t(`offlineMaps.blocked.${blocker}`, {
            size: size(offlineLimits.freeBytesMin),
          })}
        />
      )}
      <ListRow
        icon="server-outline"
        tone="neutral"
        title={t('offlineMaps.storage.title')}
        meta={joinFacts(
          t('offlineMaps.storage.used', { size: size(maps.usedBytes) }),
          freeBytes !== null &&
            t('offlineMaps.storage.free', { size: size(freeBytes) }),
        )}
      />
      {maps.hasFailed && <LoadFailure onRetry={maps.reload} />}
      {!areas && !maps.hasFailed && <ListSkeleton />}
      {areas?.length === 0 && (
        <EmptyView
          icon="map-outline"
          title={t('offlineMaps.empty.title')}
          hint={t('offlineMaps.empty.hint')}
        />
      )}
      {areas?.map(area => (
        <AreaRow
          key={area.id}
          area={area}
          standing={maps.standingOf(area)}
          onResume={() => maps.resume(area)}
          onRemove={() => maps.remove(area)}
        />
      ))}
    </Page>
  );
}
