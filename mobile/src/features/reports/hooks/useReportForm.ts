import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  can,
  locksAsset,
  reportFieldsSchema,
  reportRefusal,
} from '@waterops/domain';
import type { PayloadOf } from '@waterops/domain';
import { useController, useForm, useWatch } from 'react-hook-form';
import type { Control, RefCallBack } from 'react-hook-form';
import { z } from 'zod';
import { useTranslation } from '../../../i18n';
import { submitWithPhotos } from '../../../services/photos';
import { useUser } from '../../../services/state';
import { useSubmit } from '../../../services/sync';
import { useToast } from '../../../shared/components';
import type { SavableForm } from '../../../shared/components';
import { useKeptForm } from '../../../shared/utils';
import { useSubjectQuery } from '../placeQueries';
import { spotOf } from '../subjects';
import type { Spot, Subject } from '../subjects';
import { usePhotoInput } from './usePhotoInput';
import type { PhotoInput } from './usePhotoInput';

const formSchema = reportFieldsSchema.extend({
  /** The id of the asset or line. */
  subjectId: z.string().min(1),
});

type Values = z.input<typeof formSchema>;

/** What the form opens with: an asset, a place on a line, or all of a rejected report. */
export type Preset = Partial<PayloadOf<'report'>>;

interface ReportForm extends SavableForm {
  control: Control<Values, unknown, z.output<typeof formSchema>>;
  subject: Subject | null | undefined;
  spot: Spot | undefined;
  subjectError: string | undefined;
  assetSearchRef: RefCallBack;
  chooseAsset(assetId: string): void;
  photos: PhotoInput;
  /** Whom the chosen priority will lock out. */
  lockWarning: 'locksYou' | 'locksInspectors' | undefined;
}

export function useReportForm(preset: Preset, replaces?: string): ReportForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const user = useUser();
  const { submit, isSaving, problem } = useSubmit(submitWithPhotos);
  const photos = usePhotoInput(preset.photoIds);
  const presetId = preset.lineId ?? preset.assetId ?? '';
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      subjectId: presetId,
      title: preset.title ?? '',
      description: preset.description ?? '',
      priority: preset.priority ?? 'medium',
    },
  });
  const values = useWatch({ control }) as Required<Values>;
  const { field, fieldState } = useController({ control, name: 'subjectId' });
  const spot = field.value === preset.lineId ? spotOf(preset) : undefined;
  const about = spot ?? { assetId: field.value };
  const { currentData: subject } = useSubjectQuery(about);

  const hasInput =
    values.title.trim() || values.description.trim() || photos.ids.length > 0;
  const guard = useKeptForm(
    // One line can have two leaks.
    `report/${replaces ?? [presetId, preset.lat, preset.lng].join()}`,
    hasInput ? { values, photoIds: photos.ids } : null,
    kept => {
      reset(kept.values);
      photos.reset(kept.photoIds);
    },
  );

  const refusal = subject && reportRefusal(user, subject);
  const unchosen = fieldState.invalid
    ? t('reports.form.chooseAsset')
    : undefined;
  const lockedOut = can(user, 'operateUnderMaintenance')
    ? 'locksInspectors'
    : 'locksYou';

  return {
    control,
    subject,
    spot,
    subjectError: refusal ? t(`common.block.${refusal}`) : unchosen,
    assetSearchRef: field.ref,
    chooseAsset: field.onChange,
    photos,
    lockWarning: !spot && locksAsset(values.priority) ? lockedOut : undefined,
    failure: problem && t(`common.block.${problem}`),
    isSaving: isSaving || photos.isAdding,
    guard,
    save: handleSubmit(async ({ subjectId, ...fields }) => {
      const payload = { ...fields, ...about, photoIds: photos.ids };
      // The form can still be tapped while it slides away.
      const submission =
        navigation.isFocused() &&
        (await submit({ kind: 'report', payload, replaces }));
      if (submission && submission.ok) {
        toast(t('reports.form.filed'), 'success');
        guard.release();
        navigation.goBack();
      }
    }),
  };
}
