import type { Zone } from '@waterops/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import type { Focus } from '../../../services/map';
import { Dialog, FormPage, PushButton } from '../../../shared/components';
import type { EditedRecord, FormValues } from '../formValues';
import { useAssetForm } from '../hooks/useAssetForm';
import { DetailsSection } from './DetailsSection';
import { PlaceSection } from './PlaceSection';

interface AssetFormPageProps {
  /** As it was when the form opened. Absent when creating. */
  record: EditedRecord | undefined;
  values: FormValues;
  opening: Focus | undefined;
  /** Those that the manager covers. */
  zones: readonly Zone[];
}

export function AssetFormPage({
  record,
  values,
  opening,
  zones,
}: AssetFormPageProps): ReactElement {
  const { t } = useTranslation();
  const form = useAssetForm(values, record);
  const [isRetiring, setRetiring] = useState(false);
  const { fields } = form;
  const code = record?.code;

  return (
    <FormPage
      title={record ? t('editor.editTitle', { code }) : t('editor.addTitle')}
      subtitle={record && t(`common.type.${values.type}`)}
      saveLabel={t('common.save')}
      form={form}
    >
      <DetailsSection fields={fields} zones={zones} isNew={!record} />
      <PlaceSection
        fields={fields}
        targetId={form.targetId}
        opening={opening}
      />
      {record && (
        <PushButton
          variant="tinted"
          tone="danger"
          icon="archive-outline"
          label={t('editor.retire.action')}
          onPress={() => setRetiring(true)}
        />
      )}
      <Dialog
        visible={isRetiring}
        icon="archive-outline"
        tone="danger"
        title={t('editor.retire.title', { code })}
        message={t('editor.retire.message')}
        confirm={{
          label: t('editor.retire.action'),
          onPress: () => {
            setRetiring(false);
            form.retire();
          },
        }}
        onClose={() => setRetiring(false)}
      />
    </FormPage>
  );
}
