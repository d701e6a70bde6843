import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { selectLastUser, signIn } from '../../../services/session';
import type { SignInProblem } from '../../../services/session';
import { useAppDispatch, useAppSelector } from '../../../services/state';

// Anything more is the server's to judge, so that no answer hints at which accounts exist.
const formSchema = z.object({
  email: z.string().trim().min(1, 'required'),
  password: z.string().min(1, 'required'),
});

type Form = z.infer<typeof formSchema>;

interface SignIn {
  control: Control<Form>;
  problem: SignInProblem | null;
  isBusy: boolean;
  focusPassword(): void;
  submit(): void;
}

export function useSignIn(): SignIn {
  const dispatch = useAppDispatch();
  const lastUser = useAppSelector(selectLastUser);
  const [problem, setProblem] = useState<SignInProblem | null>(null);
  const { control, handleSubmit, setFocus, formState } = useForm<Form>({
    resolver: zodResolver(formSchema),
    defaultValues: { email: lastUser?.email ?? '', password: '' },
  });
  const isBusy = formState.isSubmitting;

  const submit = handleSubmit(async form => {
    setProblem(null);
    const result = await dispatch(signIn(form));
    if (!result.ok) {
      setProblem(result.problem);
    }
  });

  return {
    control,
    problem,
    isBusy,
    focusPassword: () => setFocus('password'),
    submit: () => isBusy || submit(),
  };
}
