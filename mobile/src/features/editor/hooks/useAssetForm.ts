import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { can, changedFields, coversZone, isShut } from '@waterops/domain';
import type { Actor, Job, Refusal } from '@waterops/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import { newId } from '../../../services/device';
import { useHolds } from '../../../services/jobs';
import { useUser } from '../../../services/state';
import { useSubmit } from '../../../services/sync';
import type { Draft } from '../../../services/sync';
import { useToast } from '../../../shared/components';
import type { SavableForm } from '../../../shared/components';
import type { StackRoutes } from '../../../shared/routes';
import { useKeptForm } from '../../../shared/utils';
import { editOf, formSchema, targetOf } from '../formValues';
import type { CheckedValues, EditedRecord, FormValues } from '../formValues';
import type { Opening } from '../opening';
import { useLineDrawing } from './useLineDrawing';
import type { LineDrawing } from './useLineDrawing';
import { usePlaceQuestions } from './usePlaceQuestions';
import type { Asking } from './usePlaceQuestions';

export type Fields = UseFormReturn<FormValues, unknown, CheckedValues>;

export interface AssetForm extends SavableForm {
  fields: Fields;
  targetId: string;
  line: LineDrawing;
  asking: Asking;
  holds: Job[];
  addTypedPoint(): void;
  retire(): void;
}

function refusalToSave(
  user: Actor,
  zoneIds: (string | undefined)[],
): Refusal | undefined {
  if (!can(user, 'editNetwork')) {
    return 'role';
  }
  return zoneIds.some(id => id && !coversZone(user, id)) ? 'zone' : undefined;
}

export function useAssetForm(opening: Opening): AssetForm {
  const { record: opened, values: defaultValues, resent } = opening;
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const toast = useToast();
  const { submit, isSaving, problem, forgetProblem } = useSubmit();
  const [targetId] = useState(() => opening.targetId ?? newId());
  const fields = useForm({ resolver: zodResolver(formSchema), defaultValues });
  const line = useLineDrawing(fields);
  const { settlePlace, ...questions } = usePlaceQuestions(
    fields,
    line,
    targetId,
    defaultValues,
  );

  // Only what was entered is kept, so that it does not undo what others change meanwhile.
  const current = useWatch({ control: fields.control });
  const entered = changedFields<object>(defaultValues, current);
  const guard = useKeptForm(
    `asset/${opening.draftKey}`,
    Object.keys(entered).length > 0 ? entered : null,
    kept => fields.reset({ ...defaultValues, ...kept }),
  );
  // Administration may change the user's role or zones while the form is open.
  const user = useUser();
  const refusal = refusalToSave(user, [opened?.zoneId, current.zoneId]);

  // An edit has no note and alerts no crew, so it may not open what a job holds.
  const holding = useHolds(targetId, 'open') ?? [];
  const wasShut = opened && 'status' in opened && isShut(opened.status);
  const holds = wasShut && !isShut(current.status ?? 'closed') ? holding : [];
  const saveFailure = problem && t(`common.block.${problem}`);

  const send = async (draft: Draft, news: string): Promise<boolean> => {
    // The form can still be tapped while it slides away.
    const submission = navigation.isFocused()
      ? await submit({ ...draft, replaces: resent?.id })
      : undefined;
    if (submission?.ok) {
      toast(news, 'success');
      guard.release();
    } else if (submission?.problem === 'duplicate_code') {
      forgetProblem();
      fields.setError(
        'code',
        { message: t('common.block.duplicate_code') },
        { shouldFocus: true },
      );
    }
    return submission?.ok === true;
  };

  const save = async (values: CheckedValues): Promise<void> => {
    const draft = editOf(values, targetId, opened);
    if (!draft) {
      toast(t('editor.unchanged'), 'neutral');
      guard.release();
      navigation.goBack();
    } else if (await send(draft, t('editor.saved', { code: values.code }))) {
      if (opened || values.type === 'waterLine') {
        navigation.goBack();
      } else {
        navigation.replace('AssetDetail', { assetId: targetId });
      }
    }
  };

  const retire = async (retired: EditedRecord): Promise<void> => {
    const draft: Draft = {
      kind: 'assetEdit',
      payload: {
        target: targetOf(retired),
        targetId,
        changes: { retired: true },
      },
    };
    if (await send(draft, t('editor.retire.done', { code: retired.code }))) {
      navigation.goBack();
    }
  };

  return {
    fields,
    targetId,
    line,
    ...questions,
    failure: refusal
      ? t('auth.access.cannotSave', { reason: t(`common.block.${refusal}`) })
      : (holds.length > 0 && t('editor.held')) || saveFailure,
    holds,
    isSaving,
    guard,
    save: async () => {
      if (holds.length === 0 && (await settlePlace())) {
        await fields.handleSubmit(save)();
      }
    },
    retire: () => opened && retire(opened),
  };
}
