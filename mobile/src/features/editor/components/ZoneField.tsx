import type { Zone } from '@waterops/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import {
  Chip,
  ChoiceField,
  ChoiceSheet,
  Field,
  WrapRow,
} from '../../../shared/components';
import { problemText } from '../../../shared/utils';
import type { Fields } from '../hooks/useAssetForm';

interface ZoneFieldProps {
  fields: Fields;
  zones: readonly Zone[];
}

const MOST_CHIPS = 6;

export function ZoneField({ fields, zones }: ZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const { field, fieldState } = useController({
    control: fields.control,
    name: 'zoneId',
  });
  const frame = {
    label: t('editor.zone'),
    hint: zones.length === 0 ? t('editor.noZones') : undefined,
    error: zones.length > 0 ? problemText(t, fieldState.error?.message) : '',
  };
  const choice = {
    choices: zones.map(({ id, name }) => ({ value: id, label: name })),
    value: field.value,
    onChange: field.onChange,
  };
  if (zones.length <= MOST_CHIPS) {
    return <ChoiceField {...frame} {...choice} />;
  }

  const chosen = zones.find(zone => zone.id === field.value);
  return (
    <Field {...frame}>
      <WrapRow>
        <Chip
          role="button"
          label={chosen?.name ?? t('editor.chooseZone')}
          selected={chosen !== undefined}
          onPress={() => setChoosing(true)}
        />
      </WrapRow>
      <ChoiceSheet
        {...choice}
        visible={isChoosing}
        title={t('editor.chooseZone')}
        onClose={() => setChoosing(false)}
      />
    </Field>
  );
}
