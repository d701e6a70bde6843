import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { jobLimits, listRefusal, nameInput } from '@waterops/domain';
import type { ListStep, PayloadOf, SwitchList } from '@waterops/domain';
import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import type { Control, UseFieldArrayReturn } from 'react-hook-form';
import { z } from 'zod';
import { useTranslation } from '../../../i18n';
import { newId } from '../../../services/device';
import { useLazyListedAssetsQuery } from '../../../services/jobs';
import { useUser } from '../../../services/state';
import { useSubmit } from '../../../services/sync';
import { useToast } from '../../../shared/components';
import type { SavableForm } from '../../../shared/components';
import { useKeptForm } from '../../../shared/utils';

type Values = Pick<SwitchList, 'name' | 'steps'>;

export interface ListOrigin {
  /** The list being edited. */
  list: SwitchList | null;
  /** The rejected save that this one replaces. */
  rejected: { id: string; payload: PayloadOf<'switchList'> } | null;
}

export interface ListForm extends SavableForm {
  control: Control<Values>;
  steps: UseFieldArrayReturn<Values, 'steps'>;
  stepsError: string | undefined;
  add(assetId: string): void;
  remove(): void;
}

export function useListForm({ list, rejected }: ListOrigin): ListForm {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const user = useUser();
  const { submit, isSaving, problem } = useSubmit();
  const [readAssets] = useLazyListedAssetsQuery();
  const [listId] = useState(() => list?.id ?? newId());
  const [baseVersion, setBaseVersion] = useState(list?.version ?? 0);
  const { name = '', steps: opening = [] } = rejected?.payload ?? list ?? {};
  const { control, handleSubmit, formState, reset, getValues } =
    useForm<Values>({
      resolver: zodResolver(
        z.object({
          name: nameInput,
          steps: z
            .array(z.custom<ListStep>())
            .min(1, t('jobs.lists.noSteps'))
            .max(
              jobLimits.steps,
              t('jobs.lists.tooMany', { most: jobLimits.steps }),
            ),
        }),
      ),
      defaultValues: { name, steps: opening },
    });
  const steps = useFieldArray({ control, name: 'steps' });
  const values = useWatch({ control }) as Values;
  const guard = useKeptForm(
    `list/${rejected?.id ?? list?.id ?? ''}`,
    formState.isDirty ? { values, baseVersion } : null,
    kept => {
      reset(kept.values, { keepDefaultValues: true });
      setBaseVersion(kept.baseVersion);
    },
  );

  const save = async (saved: Values, retired?: true): Promise<void> => {
    const payload = { listId, name: saved.name, steps: saved.steps, retired };
    const draft = { payload, baseVersion, replaces: rejected?.id };
    // The form can still be tapped while it slides away.
    const submission =
      navigation.isFocused() &&
      (await submit({ kind: 'switchList', ...draft }));
    if (submission && submission.ok) {
      guard.release();
      navigation.dispatch(
        retired ? StackActions.popTo('Jobs') : StackActions.pop(),
      );
    }
  };
  const errors = formState.errors.steps;

  return {
    control,
    steps,
    stepsError: (errors?.root ?? errors)?.message,
    failure: problem && t(`common.block.${problem}`),
    isSaving,
    guard,
    save: handleSubmit(saved => save(saved)),
    remove: () => list && save(list, true),
    add: async assetId => {
      const { data: assets = [] } = await readAssets([assetId]);
      for (const { code, type } of assets) {
        const refusal = listRefusal(user, assets);
        if (refusal) {
          toast(t(`common.block.${refusal}`), 'warning');
        } else if (getValues('steps').some(step => step.assetId === assetId)) {
          toast(t('jobs.lists.repeated', { code }), 'warning');
        } else {
          steps.append({
            assetId,
            status: type === 'valve' ? 'closed' : 'stopped',
          });
        }
      }
    },
  };
}
