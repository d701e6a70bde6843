import type { Asset } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { ButtonRow, PushButton } from '../../../shared/components';
import { FindIt } from '../../finder';

interface AssetActionsProps {
  asset: Asset;
  onNewReport(): void;
  onCheck(): void;
  /** Absent where the map is in view already. */
  onShowOnMap?(): void;
}

export function AssetActions({
  asset,
  onNewReport,
  onCheck,
  onShowOnMap,
}: AssetActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ButtonRow>
        <FindIt grow asset={asset} />
        {onShowOnMap && (
          <PushButton
            grow
            variant="outline"
            icon="map-outline"
            label={t('assets.showOnMap')}
            onPress={onShowOnMap}
          />
        )}
      </ButtonRow>
      <ButtonRow>
        <PushButton
          grow
          variant="outline"
          icon="add"
          label={t('reports.newReport')}
          onPress={onNewReport}
        />
        {asset.type === 'valve' && (
          <PushButton
            grow
            variant="outline"
            icon="checkmark-done-outline"
            label={t('checks.record')}
            onPress={onCheck}
          />
        )}
      </ButtonRow>
    </>
  );
}
