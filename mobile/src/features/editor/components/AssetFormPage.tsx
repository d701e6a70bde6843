import type { Zone } from '@waterops/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import {
  Dialog,
  FormPage,
  Notice,
  PushButton,
} from '../../../shared/components';
import { useAssetForm } from '../hooks/useAssetForm';
import type { Opening } from '../opening';
import { DetailsSection } from './DetailsSection';
import { FittingSection } from './FittingSection';
import { OpenReports } from './OpenReports';
import { PlaceSection } from './PlaceSection';
import { QuestionDialog } from './QuestionDialog';

interface AssetFormPageProps {
  opening: Opening;
  /** Those that the manager covers. */
  zones: readonly Zone[];
}

export function AssetFormPage({
  opening,
  zones,
}: AssetFormPageProps): ReactElement {
  const { t } = useTranslation();
  const { record, values, resent } = opening;
  const form = useAssetForm(opening);
  const [isRetiring, setRetiring] = useState(resent?.retires === true);
  const { fields } = form;
  const code = record?.code;

  return (
    <FormPage
      title={record ? t('editor.editTitle', { code }) : t('editor.addTitle')}
      subtitle={record && t(`common.type.${values.type}`)}
      saveLabel={t('common.save')}
      form={form}
    >
      {resent && (
        <Notice
          title={t('editor.resend.title')}
          message={t(
            resent.hasLaterStatus
              ? 'editor.resend.laterStatus'
              : 'editor.resend.message',
            { status: t(`common.status.${values.status}`) },
          )}
        />
      )}
      <DetailsSection
        fields={fields}
        zones={zones}
        record={record}
        holds={form.holds}
      />
      <PlaceSection form={form} opening={opening} />
      <FittingSection fields={fields} record={record} />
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
      >
        {record && <OpenReports record={record} />}
      </Dialog>
      <QuestionDialog {...form.asking} />
    </FormPage>
  );
}
