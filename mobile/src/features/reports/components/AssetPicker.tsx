import type { Asset } from '@waterops/domain';
import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
import {
  AppText,
  Field,
  PushButton,
  SearchField,
} from '../../../shared/components';
import { useAssetChoicesQuery } from '../queries';
import { AssetRow } from './AssetRow';

interface AssetPickerProps {
  asset: Shown<Asset> | null | undefined;
  error: string | undefined;
  /** Shown until an asset is chosen. */
  hint?: string;
  withRetired?: boolean;
  /** An empty id clears the choice. */
  onChange(assetId: string): void;
  /** Lets a form move the focus here when no asset was chosen. */
  searchRef?: Ref<TextInput>;
}

// Few enough to stay above the keyboard.
const MOST_SHOWN = 5;

export function AssetPicker({
  asset,
  error,
  hint,
  withRetired = false,
  onChange,
  searchRef,
}: AssetPickerProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { data: matches = [], isFetching } = useAssetChoicesQuery({
    text: search,
    withRetired,
  });
  const hasNoMatch = search.trim() !== '' && !isFetching && !matches.length;
  const searchHint = hasNoMatch ? t('common.noMatch') : hint;

  return (
    <Field
      label={t('reports.form.asset')}
      error={error}
      hint={asset ? undefined : searchHint}
    >
      {asset ? (
        <AssetRow
          asset={asset}
          trailing={
            <PushButton
              variant="plain"
              label={t('reports.form.changeAsset')}
              onPress={() => onChange('')}
            />
          }
        />
      ) : (
        <>
          <SearchField
            ref={searchRef}
            label={t('reports.form.search')}
            value={search}
            onChangeText={setSearch}
            invalid={Boolean(error)}
          />
          {matches.slice(0, MOST_SHOWN).map(match => (
            <AssetRow
              key={match.id}
              asset={match}
              onPress={() => onChange(match.id)}
            />
          ))}
          {matches.length > MOST_SHOWN && (
            <AppText variant="caption" tone="muted">
              {t('common.searchForMore')}
            </AppText>
          )}
        </>
      )}
    </Field>
  );
}
