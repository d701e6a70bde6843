import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { IconButton, Page, RecordFallback } from '../../../shared/components';
import { useAssetDetailQuery } from '../queries';
import { AssetPage } from './AssetPage';

interface AssetDetailPanelProps {
  assetId: string;
  /** Absent when it is the whole screen, which has Back instead. */
  onClose?(): void;
}

/** Fills its parent and scrolls itself. */
export function AssetDetailPanel({
  assetId,
  onClose,
}: AssetDetailPanelProps): ReactElement {
  const { t } = useTranslation();
  const query = useAssetDetailQuery(assetId);
  const closeButton = onClose && (
    <IconButton icon="close" label={t('assets.closePanel')} onPress={onClose} />
  );
  return query.currentData ? (
    <AssetPage
      key={assetId}
      records={query.currentData}
      closeButton={closeButton}
    />
  ) : (
    <Page title={t('assets.title')} actions={closeButton}>
      <RecordFallback query={query} missing={t('assets.missing')} />
    </Page>
  );
}
