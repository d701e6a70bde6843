import {
  closingDirections,
  knownStatuses,
  limits,
  normalStatusOf,
  statusesOf,
} from '@waterops/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import {
  FormChoiceField,
  FormTextField,
  Section,
} from '../../../shared/components';
import type { EditedRecord } from '../formValues';
import type { Fields } from '../hooks/useAssetForm';
import { KindFields } from './KindFields';
import { QuantityField } from './QuantityField';

interface FittingSectionProps {
  fields: Fields;
  record: EditedRecord | undefined;
}

/** What is in the ground. None of it is required. */
export function FittingSection({
  fields,
  record,
}: FittingSectionProps): ReactElement {
  const { t } = useTranslation();
  const { control } = fields;
  const [type, kind] = useWatch({ control, name: ['type', 'kind'] });
  const diameter = (
    <QuantityField
      fields={fields}
      name="diameterMm"
      label={t('editor.diameter')}
    />
  );

  if (type === 'waterLine') {
    return (
      <Section key="line" title={t('editor.fitting.title')}>
        {diameter}
        <FormChoiceField
          control={control}
          name="inlet"
          label={t('common.inlet')}
          hint={t('editor.fitting.inletHint')}
          choices={(['no', 'yes'] as const).map(value => ({
            value,
            label: t(`editor.fitting.${value}`),
          }))}
        />
      </Section>
    );
  }

  const notSet = { value: '', label: t('editor.fitting.notSet') };
  const usual = normalStatusOf({ type, kind, normalStatus: null });
  return (
    <Section key="asset" title={t('editor.fitting.title')}>
      {type === 'valve' && (
        <KindFields
          fields={fields}
          saved={record && 'kind' in record ? record : undefined}
        />
      )}
      <FormChoiceField
        control={control}
        name="normalStatus"
        label={t('editor.fitting.normalStatus')}
        hint={
          usual
            ? t('editor.fitting.usually', {
                normally: t(`common.normally.${usual}`),
              })
            : undefined
        }
        choices={[
          notSet,
          ...knownStatuses
            .filter(value => statusesOf(type).includes(value))
            .map(value => ({
              value,
              label: t(`editor.fitting.normally.${value}`),
            })),
        ]}
      />
      {diameter}
      {type === 'valve' && (
        <>
          <QuantityField
            fields={fields}
            name="turns"
            label={t('editor.fitting.turns')}
          />
          <FormChoiceField
            control={control}
            name="closes"
            label={t('editor.fitting.closes')}
            choices={[
              notSet,
              ...closingDirections.map(value => ({
                value,
                label: t(`editor.fitting.${value}`),
              })),
            ]}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="locationNote"
        label={t('editor.fitting.locationNote')}
        hint={t('editor.fitting.locationNoteHint')}
        max={limits.noteMax}
        multiline
      />
    </Section>
  );
}
