import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import {
  AppText,
  ButtonRow,
  PushButton,
  Sheet,
} from '../../../shared/components';
import type { Taps } from '../hooks/useTaps';
import { LineFacts } from './LineFacts';
import { NearbyList } from './NearbyList';

interface TapSheetProps {
  taps: Taps;
}

/** One sheet for both the list and a line, since iOS cannot open a sheet while another closes. */
export function TapSheet({ taps }: TapSheetProps): ReactElement {
  const { t } = useTranslation();
  const { hits, line, at, lineActions } = taps;
  return (
    <Sheet
      visible={taps.isSheetOpen}
      title={line?.code ?? t('map.nearby.title')}
      subtitle={line ? t('common.type.waterLine') : t('map.nearby.subtitle')}
      onClose={taps.closeSheet}
      footer={
        lineActions.length > 0 && (
          <ButtonRow>
            {lineActions.map(({ isMain, ...action }) => (
              <PushButton
                key={action.label}
                grow
                variant={isMain ? 'solid' : 'tinted'}
                {...action}
              />
            ))}
          </ButtonRow>
        )
      }
    >
      {line && !at && <AppText tone="muted">{t('map.line.tapToAct')}</AppText>}
      {taps.isAtMiddle && (
        <AppText tone="muted">{t('map.line.atMiddle')}</AppText>
      )}
      {line && <LineFacts line={line} />}
      {hits && <NearbyList hits={hits} taps={taps} />}
    </Sheet>
  );
}
