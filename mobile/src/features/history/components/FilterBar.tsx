import { outcomes } from '@waterops/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useAssetQuery } from '../../../services/state';
import { Chip, ChipStrip, Sheet } from '../../../shared/components';
import { ChoiceFilter, useDirectoryChoices } from '../../desk';
import { AssetPicker } from '../../reports';
import type { HistoryFilter } from '../filter';
import { PeriodFilter } from './PeriodFilter';

interface FilterBarProps {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { people, ownZones } = useDirectoryChoices();
  const { currentData: asset } = useAssetQuery(filter.assetId ?? '');
  const [picksAsset, setPicksAsset] = useState(false);
  const choices = {
    userId: people,
    zoneId: ownZones,
    state: outcomes.map(value => ({
      value,
      label: t(`common.commandState.${value}`),
    })),
  };

  return (
    <>
      <ChipStrip bleed label={t('history.filter.label')}>
        <Chip
          role="button"
          label={asset?.code ?? t('history.filter.assetId')}
          selected={Boolean(asset)}
          onPress={() => setPicksAsset(true)}
        />
        {(['userId', 'zoneId', 'state'] as const).map(field => (
          <ChoiceFilter
            key={field}
            label={t(`history.filter.${field}`)}
            choices={choices[field]}
            value={filter[field]}
            onChange={value => onChange({ ...filter, [field]: value })}
          />
        ))}
        <PeriodFilter
          period={filter}
          onChange={chosen => onChange({ ...filter, ...chosen })}
        />
      </ChipStrip>
      <Sheet
        visible={picksAsset}
        title={t('history.filter.byAsset')}
        onClose={() => setPicksAsset(false)}
      >
        <AssetPicker
          asset={asset}
          error={undefined}
          withRetired
          onChange={assetId => {
            onChange({ ...filter, assetId: assetId || undefined });
            setPicksAsset(!assetId);
          }}
        />
      </Sheet>
    </>
  );
}
