import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { passwordInput, plainPassword } from '@waterops/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { useTranslation } from '../../../i18n';
import { changePassword } from '../../../services/session';
import { useAppDispatch } from '../../../services/state';
import { useToast } from '../../../shared/components';
import type { SavableForm } from '../../../shared/components';
import { useLeaveGuard } from '../../../shared/utils';

const formSchema = z.object({
  current: z.string().min(1, 'required'),
  next: passwordInput,
  again: z.string().overwrite(plainPassword),
});

type Form = z.infer<typeof formSchema>;

interface PasswordChange extends SavableForm {
  control: Control<Form>;
  focus(field: keyof Form): void;
}

export function usePasswordChange(): PasswordChange {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const [failure, setFailure] = useState<string>();
  const { control, handleSubmit, setError, setFocus, formState } =
    useForm<Form>({
      resolver: zodResolver(formSchema),
      defaultValues: { current: '', next: '', again: '' },
    });
  const guard = useLeaveGuard(formState.isDirty);
  const isSaving = formState.isSubmitting;
  const refuse = (field: keyof Form, message: string): void =>
    setError(field, { message }, { shouldFocus: true });

  const save = handleSubmit(async ({ current, next, again }) => {
    setFailure(undefined);
    if (next === plainPassword(current)) {
      return refuse('next', t('auth.change.unchanged'));
    }
    if (again !== next) {
      return refuse('again', t('auth.change.differs'));
    }
    const outcome = await dispatch(changePassword(current, next));
    if (outcome === 'changed') {
      toast(t('auth.change.done'), 'success');
      guard.release();
      // The user may have left while the server was answering.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } else if (outcome === 'bad_credentials') {
      refuse('current', t('auth.change.wrong'));
    } else if (outcome === 'no_connection') {
      setFailure(t('auth.change.noConnection'));
    } else if (outcome === 'upgrade_server') {
      setFailure(t('common.needsNewerServer'));
    } else {
      setFailure(t(`auth.problem.${outcome}`));
    }
  });

  return {
    control,
    failure,
    isSaving,
    guard,
    focus: setFocus,
    save: () => isSaving || save(),
  };
}
