import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  can,
  idInput,
  locksAsset,
  reportFieldsSchema,
  reportRefusal,
} from '@waterops/domain';
import type { Asset } from '@waterops/domain';
import { useController, useForm, useWatch } from 'react-hook-form';
import type { Control, RefCallBack } from 'react-hook-form';
import type { z } from 'zod';
import { useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
import { useAssetQuery, useUser } from '../../../services/state';
import { useSubmit } from '../../../services/sync';
import { useToast } from '../../../shared/components';
import type { SavableForm } from '../../../shared/components';
import { useLeaveGuard } from '../../../shared/utils';

const formSchema = reportFieldsSchema.extend({ assetId: idInput });

interface ReportForm extends SavableForm {
  control: Control<
    z.input<typeof formSchema>,
    unknown,
    z.output<typeof formSchema>
  >;
  asset: Shown<Asset> | null | undefined;
  assetError: string | undefined;
  assetSearchRef: RefCallBack;
  chooseAsset(assetId: string): void;
  /** Whom the chosen priority will lock out. */
  lockWarning: 'locksYou' | 'locksInspectors' | undefined;
}

export function useReportForm(presetAssetId = ''): ReportForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const user = useUser();
  const { submit, isSaving, problem } = useSubmit();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      assetId: presetAssetId,
      title: '',
      description: '',
      priority: 'medium',
    },
  });
  const [title, description, priority] = useWatch({
    control,
    name: ['title', 'description', 'priority'],
  });
  const { field, fieldState } = useController({ control, name: 'assetId' });
  const { currentData: asset } = useAssetQuery(field.value);
  const guard = useLeaveGuard(Boolean(title.trim() || description?.trim()));

  const refusal = asset && reportRefusal(user, asset);
  const unchosen = fieldState.invalid
    ? t('reports.form.chooseAsset')
    : undefined;
  const lockedOut = can(user, 'operateUnderMaintenance')
    ? 'locksInspectors'
    : 'locksYou';

  return {
    control,
    asset,
    assetError: refusal ? t(`common.block.${refusal}`) : unchosen,
    assetSearchRef: field.ref,
    chooseAsset: field.onChange,
    lockWarning: locksAsset(priority) ? lockedOut : undefined,
    failure: problem && t(`common.block.${problem}`),
    isSaving,
    guard,
    save: handleSubmit(async payload => {
      // The form can still be tapped while it slides away.
      const submission =
        navigation.isFocused() && (await submit({ kind: 'report', payload }));
      if (submission && submission.ok) {
        toast(t('reports.form.filed'), 'success');
        guard.release();
        navigation.goBack();
      }
    }),
  };
}
