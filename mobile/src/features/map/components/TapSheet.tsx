import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { ButtonRow, PushButton, Sheet } from '../../../shared/components';
import type { Taps } from '../hooks/useTaps';
import { LineFacts } from './LineFacts';
import { NearbyList } from './NearbyList';

interface TapSheetProps {
  taps: Taps;
}

/** One sheet for both the list and a line, since iOS cannot open a sheet while another closes. */
export function TapSheet({ taps }: TapSheetProps): ReactElement {
  const { t } = useTranslation();
  const { hits, line, editLine } = taps;
  return (
    <Sheet
      visible={taps.isSheetOpen}
      title={line?.code ?? t('map.nearby.title')}
      subtitle={line ? t('common.type.waterLine') : t('map.nearby.subtitle')}
      onClose={taps.closeSheet}
      footer={
        line && (
          <ButtonRow>
            {editLine && (
              <PushButton
                grow
                variant="tinted"
                icon="create-outline"
                label={t('common.edit')}
                onPress={editLine}
              />
            )}
            <PushButton
              grow
              icon="valve"
              label={t('isolation.start')}
              onPress={taps.isolateLine}
            />
          </ButtonRow>
        )
      }
    >
      {line ? (
        <LineFacts line={line} />
      ) : (
        hits && (
          <NearbyList
            hits={hits}
            onAsset={taps.chooseAsset}
            onLine={taps.chooseLine}
          />
        )
      )}
    </Sheet>
  );
}
