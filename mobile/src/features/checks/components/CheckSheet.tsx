import { zodResolver } from '@hookform/resolvers/zod';
import { conditions, noteInput, parseTurns } from '@waterops/domain';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useTranslation } from '../../../i18n';
import {
  FormChoiceField,
  FormTextField,
  NoteSheet,
} from '../../../shared/components';
import { conditionLooks } from '../conditionLooks';
import type { Checking } from '../hooks/useChecking';

interface CheckSheetProps {
  checking: Checking;
}

const findingSchema = z.object({
  condition: z.enum(conditions, 'required'),
  turns: z
    .string()
    .trim()
    .refine(text => !parseTurns(text).problem, 'badTurns')
    // Here a zero is a finding: the valve did not move.
    .transform(text => (text ? (parseTurns(text).value ?? 0) : undefined)),
});

export function CheckSheet({ checking }: CheckSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { request, problem } = checking;
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(findingSchema),
    defaultValues: { condition: undefined, turns: '' },
  });
  const { condition, turns } = useWatch({ control });
  const isOpen = request?.isOpen;
  useEffect(() => {
    if (isOpen) {
      reset();
    }
  }, [isOpen, reset]);
  if (!request) {
    return null;
  }
  const { asset, choices = conditions } = request;
  return (
    <NoteSheet
      visible={request.isOpen}
      title={t('checks.sheet.title', { code: asset.code })}
      subtitle={asset.name}
      draftKey={`check:${asset.id}`}
      note={{ label: t('assets.confirm.note'), input: noteInput }}
      attached={{ view: null, isUnsaved: Boolean(turns) }}
      confirm={{ label: t('common.save'), busy: checking.isSaving }}
      failure={problem && t(`common.block.${problem}`)}
      onConfirm={note =>
        handleSubmit(finding => checking.confirm({ ...finding, note }))()
      }
      onClose={checking.cancel}
    >
      <FormChoiceField
        control={control}
        name="condition"
        label={t('checks.sheet.condition')}
        hint={condition && t(`checks.meaning.${condition}`)}
        choices={choices.map(value => ({
          value,
          label: t(`common.condition.${value}`),
          icon: conditionLooks[value].icon,
        }))}
      />
      <FormTextField
        control={control}
        name="turns"
        inputMode="decimal"
        label={t('checks.sheet.turns')}
        hint={
          asset.turns
            ? t('checks.sheet.onRecord', {
                turns: t('common.turns', { count: asset.turns }),
              })
            : undefined
        }
      />
    </NoteSheet>
  );
}
