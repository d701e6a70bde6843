import { offlineLimits } from '@waterops/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import type { TFunction } from '../../../i18n';
import { saveOfflineArea } from '../../../services/basemap';
import type { OfflineArea, TileSource } from '../../../services/basemap';
import { useAppDispatch } from '../../../services/state';
import {
  AppText,
  ButtonRow,
  IconButton,
  Page,
  PushButton,
} from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { NetworkMap } from '../../map';
import { useAmounts } from '../hooks/useAmounts';
import { useAreaDrawing } from '../hooks/useAreaDrawing';
import { NameAreaDialog } from './NameAreaDialog';

interface AreaDrawerProps {
  source: TileSource;
  areas: OfflineArea[];
  onClose(): void;
}

function unusedName(t: TFunction, areas: OfflineArea[]): string {
  for (let number = areas.length + 1; ; number += 1) {
    const name = t('offlineMaps.naming.suggestion', { number });
    if (!areas.some(area => area.name === name)) {
      return name;
    }
  }
}

/** Drawn by taps, since a drag has to move the map and is hard in gloves. */
export function AreaDrawer({
  source,
  areas,
  onClose,
}: AreaDrawerProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { number } = useFormat();
  const amounts = useAmounts();
  const { step, plan, overlay, tap, followView, takeView } = useAreaDrawing(
    source,
    areas,
  );
  const [isNaming, setNaming] = useState(false);
  const [suggestion] = useState(() => unusedName(t, areas));
  const limit = number(offlineLimits.tilesPerArea);
  const summary = joinFacts(
    amounts.tiles(plan?.tileCount ?? 0),
    plan &&
      !plan.problem &&
      t('offlineMaps.draw.about', { size: amounts.size(plan.estimatedBytes) }),
  );

  const save = async (name: string): Promise<boolean> => {
    const isRecorded = await dispatch(saveOfflineArea(name, plan!));
    if (isRecorded) {
      onClose();
    }
    return isRecorded;
  };

  return (
    <Page
      scroll={false}
      title={t('offlineMaps.draw.title')}
      subtitle={t(`offlineMaps.draw.${step}`)}
      actions={
        <IconButton icon="close" label={t('common.cancel')} onPress={onClose} />
      }
      footer={
        <>
          <View aria-live="polite">
            <AppText variant="subheading">{summary}</AppText>
            <AppText
              variant="caption"
              tone={plan?.problem ? 'danger' : 'muted'}
            >
              {t(`offlineMaps.draw.${plan?.problem ?? 'limit'}`, {
                limit,
                min: offlineLimits.minZoom,
                max: offlineLimits.maxZoom,
              })}
            </AppText>
          </View>
          <ButtonRow>
            <PushButton
              grow
              variant="outline"
              label={t('offlineMaps.draw.useView')}
              onPress={takeView}
            />
            <PushButton
              grow
              label={t('offlineMaps.draw.next')}
              disabled={plan?.problem !== null}
              onPress={() => setNaming(true)}
            />
          </ButtonRow>
        </>
      }
    >
      <NetworkMap
        overlay={overlay}
        onPress={tap}
        onViewportChange={followView}
      />
      <NameAreaDialog
        visible={isNaming}
        suggestion={suggestion}
        summary={summary}
        onSave={save}
        onClose={() => setNaming(false)}
      />
    </Page>
  );
}
