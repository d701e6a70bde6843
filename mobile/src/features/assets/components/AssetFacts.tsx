import { isShutoff } from '@waterops/domain';
import type { Asset } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import {
  assetIcons,
  FactRow,
  Panel,
  Section,
} from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { useNames } from '../../reports';

interface AssetFactsProps {
  asset: Asset;
}

export function AssetFacts({ asset }: AssetFactsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  return (
    <Section title={t('assets.details.title')}>
      <Panel>
        <FactRow
          icon={assetIcons[asset.type]}
          label={t(`common.type.${asset.type}`)}
          value={asset.name}
        />
        {asset.kindLabel && !isShutoff(asset) ? (
          <FactRow
            icon="pricetag-outline"
            label={t('assets.details.kindLabel')}
            value={asset.kindLabel}
          />
        ) : null}
        <FactRow
          icon="map-outline"
          label={t('assets.details.zone')}
          value={names.zone(asset.zoneId)}
        />
        <FactRow
          icon="location-outline"
          label={t('assets.details.position')}
          value={format.coordinates(asset)}
        />
        <FactRow
          icon="time-outline"
          label={t('assets.details.lastChange')}
          value={joinFacts(
            format.dateTime(asset.updatedAt),
            names.person(asset.updatedBy),
          )}
        />
      </Panel>
    </Section>
  );
}
