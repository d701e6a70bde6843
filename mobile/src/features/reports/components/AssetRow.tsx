import type { Asset } from '@waterops/domain';
import type { ReactElement, ReactNode } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
import { assetIcons, ListRow } from '../../../shared/components';
import { statusTones } from '../../../theme';

interface AssetRowProps {
  asset: Shown<Asset>;
  trailing?: ReactNode;
  onPress?(): void;
}

export function AssetRow({ asset, ...row }: AssetRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={assetIcons[asset.type]}
      tone={asset.retired ? 'neutral' : statusTones[asset.status]}
      title={asset.code}
      meta={joinFacts(
        asset.name,
        t(asset.retired ? 'common.retired' : `common.status.${asset.status}`),
        asset.unsent && t(`common.unsent.${asset.unsent}`),
        asset.underMaintenance && t('common.underMaintenance'),
      )}
      {...row}
    />
  );
}
