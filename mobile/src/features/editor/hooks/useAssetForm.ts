import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { can, coversZone } from '@waterops/domain';
import type { Actor, Refusal } from '@waterops/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import { newId } from '../../../services/device';
import { useUser } from '../../../services/state';
import { useSubmit } from '../../../services/sync';
import type { Draft } from '../../../services/sync';
import { useToast } from '../../../shared/components';
import type { SavableForm } from '../../../shared/components';
import type { StackRoutes } from '../../../shared/routes';
import { useLeaveGuard } from '../../../shared/utils';
import { editOf, formSchema, targetOf } from '../formValues';
import type { CheckedValues, EditedRecord, FormValues } from '../formValues';

export type Fields = UseFormReturn<FormValues, unknown, CheckedValues>;

interface AssetForm extends SavableForm {
  fields: Fields;
  targetId: string;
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

export function useAssetForm(
  defaultValues: FormValues,
  opened: EditedRecord | undefined,
): AssetForm {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const toast = useToast();
  const { submit, isSaving, problem, forgetProblem } = useSubmit();
  const [targetId] = useState(() => opened?.id ?? newId());
  const fields = useForm({ resolver: zodResolver(formSchema), defaultValues });
  const guard = useLeaveGuard(fields.formState.isDirty);
  // Administration may change the user's role or zones while the form is open.
  const user = useUser();
  const chosenZoneId = useWatch({ control: fields.control, name: 'zoneId' });
  const refusal = refusalToSave(user, [opened?.zoneId, chosenZoneId]);

  const send = async (draft: Draft, news: string): Promise<boolean> => {
    // The form can still be tapped while it slides away.
    const submission = navigation.isFocused() ? await submit(draft) : undefined;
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
    failure: refusal
      ? t('auth.access.cannotSave', { reason: t(`common.block.${refusal}`) })
      : problem && t(`common.block.${problem}`),
    isSaving,
    guard,
    save: fields.handleSubmit(save),
    retire: () => opened && retire(opened),
  };
}
