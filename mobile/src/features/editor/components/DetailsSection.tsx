import { limits, statusesOf } from '@waterops/domain';
import type { Job, Zone } from '@waterops/domain';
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
import { HoldWarning } from '../../job-links';
import { formTypes } from '../formValues';
import type { EditedRecord, FormValues } from '../formValues';
import type { Fields } from '../hooks/useAssetForm';
import { OpenReports } from './OpenReports';
import { ZoneField } from './ZoneField';

interface DetailsSectionProps {
  fields: Fields;
  zones: readonly Zone[];
  /** Absent when creating, which is the only time that the type can change. */
  record: EditedRecord | undefined;
  /** The jobs that the chosen status goes against. */
  holds: Job[];
}

export function DetailsSection({
  fields,
  zones,
  record,
  holds,
}: DetailsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { control } = fields;
  const [type, status, normalStatus, zoneId] = useWatch({
    control,
    name: ['type', 'status', 'normalStatus', 'zoneId'],
  });

  const changeType = (next: FormValues['type']): void => {
    fields.setValue('type', next);
    fields.clearErrors();
    if (next === 'waterLine') {
      return;
    }
    if (!statusesOf(next).includes(status)) {
      fields.setValue('status', 'unknown');
    }
    if (normalStatus && !statusesOf(next).includes(normalStatus)) {
      fields.setValue('normalStatus', '');
    }
  };

  return (
    <Section title={t('editor.details')}>
      {!record && (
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
      {type !== 'waterLine' && (
        <FormTextField
          control={control}
          name="name"
          label={t('editor.name')}
          max={limits.nameMax}
          autoComplete="off"
        />
      )}
      <ZoneField fields={fields} zones={zones} />
      {record && zoneId !== record.zoneId && (
        <OpenReports record={record} newZoneId={zoneId} />
      )}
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
      {holds.length > 0 && <HoldWarning jobs={holds} />}
    </Section>
  );
}
