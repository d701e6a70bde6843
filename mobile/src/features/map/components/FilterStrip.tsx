import { assetStatuses } from '@waterops/domain';
import type { AssetStatus } from '@waterops/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { MarkerImage } from '../../../services/map';
import { assetIcons, Chip, WrapRow } from '../../../shared/components';
import type { Filters } from '../hooks/useFilters';
import { MarkerIcon } from './MarkerIcon';

interface FilterStripProps {
  filters: Filters;
}

const kinds = ['valve', 'well', 'waterLine'] as const;

const statusImages: Record<AssetStatus, MarkerImage> = {
  open: 'valve-open',
  closed: 'valve-closed',
  running: 'well-running',
  stopped: 'well-stopped',
  unknown: 'valve-unknown',
};

export function FilterStrip({ filters }: FilterStripProps): ReactElement {
  const { t } = useTranslation();
  const { toggle } = filters;
  const hidden = filters.hidden ?? [];
  return (
    <WrapRow
      role="group"
      aria-label={t('map.filters.label')}
      style={styles.chips}
    >
      {kinds.map(kind => (
        <Chip
          key={kind}
          label={t(`map.filters.${kind}`)}
          icon={assetIcons[kind]}
          selected={!hidden.includes(kind)}
          onPress={() => toggle(kind)}
        />
      ))}
      {assetStatuses.map(status => (
        <Chip
          key={status}
          label={t(`common.status.${status}`)}
          leading={<MarkerIcon image={statusImages[status]} size={20} />}
          selected={!hidden.includes(status)}
          onPress={() => toggle(status)}
        />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
