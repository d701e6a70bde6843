import { coversZone } from '@waterops/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { selectUser } from '../../../services/session';
import {
  useAppSelector,
  useAssetQuery,
  useStaffQuery,
  useZonesQuery,
} from '../../../services/state';
import {
  Chip,
  ChipStrip,
  ChoiceSheet,
  Sheet,
} from '../../../shared/components';
import type { Choice } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { AssetPicker } from '../../reports';
import { outcomes } from '../filter';
import type { HistoryFilter } from '../filter';
import { PeriodSheet } from './PeriodSheet';

interface FilterBarProps {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}

const listFields = ['userId', 'zoneId', 'state'] as const;

type ListField = (typeof listFields)[number];
type Picker = ListField | 'assetId' | 'dates';

function useChoices(): Record<ListField, Choice<string>[]> {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const { data: staff = [] } = useStaffQuery();
  const { data: zones = [] } = useZonesQuery();
  return {
    userId: staff.map(({ id, fullName }) => ({ value: id, label: fullName })),
    zoneId: zones
      .filter(zone => user && coversZone(user, zone.id))
      .map(({ id, name }) => ({ value: id, label: name })),
    state: outcomes.map(value => ({
      value,
      label: t(`common.commandState.${value}`),
    })),
  };
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const choices = useChoices();
  const { currentData: asset } = useAssetQuery(filter.assetId ?? '');
  const [picker, setPicker] = useState<Picker | null>(null);
  const close = (): void => setPicker(null);

  const { from, to } = filter;
  const period = [
    from && t('history.period.since', { day: format.date(from) }),
    to && t('history.period.until', { day: format.date(to) }),
  ];
  const chip = (name: Picker, chosen: string | undefined): ReactElement => (
    <Chip
      key={name}
      role="button"
      label={chosen || t(`history.filter.${name}`)}
      selected={Boolean(chosen)}
      onPress={() => setPicker(name)}
    />
  );

  return (
    <>
      <ChipStrip bleed label={t('history.filter.label')}>
        {chip('assetId', asset?.code)}
        {listFields.map(field =>
          chip(
            field,
            choices[field].find(choice => choice.value === filter[field])
              ?.label,
          ),
        )}
        {chip('dates', period.filter(Boolean).join(' '))}
      </ChipStrip>
      <Sheet
        visible={picker === 'assetId'}
        title={t('history.filter.byAsset')}
        onClose={close}
      >
        <AssetPicker
          asset={asset}
          error={undefined}
          withRetired
          onChange={assetId => {
            onChange({ ...filter, assetId: assetId || undefined });
            setPicker(assetId ? null : 'assetId');
          }}
        />
      </Sheet>
      {listFields.map(field => (
        <ChoiceSheet
          key={field}
          visible={picker === field}
          title={t(`history.filter.${field}`)}
          choices={[{ value: '', label: t('common.all') }, ...choices[field]]}
          value={filter[field] ?? ''}
          onChange={value =>
            onChange({ ...filter, [field]: value || undefined })
          }
          onClose={close}
        />
      ))}
      <PeriodSheet
        visible={picker === 'dates'}
        period={filter}
        onChange={chosen => onChange({ ...filter, ...chosen })}
        onClose={close}
      />
    </>
  );
}
