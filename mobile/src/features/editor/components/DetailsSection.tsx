import { limits, statusesOf } from '@waterops/domain';
import type { Zone } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import {
  assetIcons,
  ChoiceField,
  FormChoiceField,
  FormTextField,
  Section,
} from '../../../shared/components';
import { formTypes } from '../formValues';
import type { FormValues } from '../formValues';
import type { Fields } from '../hooks/useAssetForm';
import { ZoneField } from './ZoneField';

interface DetailsSectionProps {
  fields: Fields;
  zones: readonly Zone[];
  /** A record's type never changes once it is saved. */
  isNew: boolean;
}

export function DetailsSection({
  fields,
  zones,
  isNew,
}: DetailsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { control } = fields;
  const [type, status] = useWatch({ control, name: ['type', 'status'] });

  const changeType = (next: FormValues['type']): void => {
    fields.setValue('type', next);
    fields.clearErrors();
    if (next !== 'waterLine' && !statusesOf(next).includes(status)) {
      fields.setValue('status', 'unknown');
    }
  };

  return (
    <Section title={t('editor.details')}>
      {isNew && (
        <ChoiceField
          label={t('editor.type')}
          choices={formTypes.map(value => ({
            value,
            label: t(`common.type.${value}`),
            icon: assetIcons[value],
          }))}
          value={type}
          onChange={changeType}
        />
      )}
      <FormTextField
        control={control}
        name="code"
        label={t('editor.code')}
        hint={t('editor.codeHint')}
        max={limits.codeMax}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        ltr
      />
      {type === 'waterLine' ? (
        <FormTextField
          key="diameter"
          control={control}
          name="diameterMm"
          label={t('editor.diameter')}
          inputMode="numeric"
          ltr
        />
      ) : (
        <FormTextField
          key="name"
          control={control}
          name="name"
          label={t('editor.name')}
          max={limits.nameMax}
          autoComplete="off"
        />
      )}
      <ZoneField fields={fields} zones={zones} />
      {type !== 'waterLine' && (
        <FormChoiceField
          control={control}
          name="status"
          label={t('editor.status')}
          choices={statusesOf(type).map(value => ({
            value,
            label: t(`common.status.${value}`),
          }))}
        />
      )}
    </Section>
  );
}
