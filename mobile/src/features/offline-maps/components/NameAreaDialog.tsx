import { zodResolver } from '@hookform/resolvers/zod';
import { limits, nameInput } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useTranslation } from '../../../i18n';
import { Dialog, FormTextField, Notice } from '../../../shared/components';

interface NameAreaDialogProps {
  visible: boolean;
  suggestion: string;
  summary: string;
  /** Resolves false if the area could not be recorded. */
  onSave(name: string): Promise<boolean>;
  onClose(): void;
}

const resolver = zodResolver(z.object({ name: nameInput }));

export function NameAreaDialog({
  visible,
  suggestion,
  summary,
  onSave,
  onClose,
}: NameAreaDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { name: suggestion },
  });
  const submit = handleSubmit(async ({ name }) => {
    if (!(await onSave(name))) {
      setError('root', { type: 'storage' });
    }
  });

  return (
    <Dialog
      visible={visible}
      icon="download-outline"
      title={t('offlineMaps.naming.title')}
      message={summary}
      onClose={onClose}
      confirm={{
        label: t('offlineMaps.naming.action'),
        onPress: submit,
        busy: formState.isSubmitting,
      }}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('offlineMaps.naming.label')}
        max={limits.nameMax}
        selectTextOnFocus
      />
      {formState.errors.root && (
        <Notice tone="danger" message={t('offlineMaps.naming.failed')} />
      )}
    </Dialog>
  );
}
