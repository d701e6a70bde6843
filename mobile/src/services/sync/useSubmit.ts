import type { Block } from '@waterops/domain';
import { useRef, useState } from 'react';
import type { Draft, Submission } from './enqueue';
import { submitItem } from './thunks';
import { useAppDispatch } from '../state/hooks';
import type { AppThunk } from '../state/types';

export interface Submitter<D = Draft> {
  /** Gives nothing, and queues nothing, while an earlier call is being saved. */
  submit(draft: D): Promise<Submission | undefined>;
  isSaving: boolean;
  /** Why the last call saved nothing. */
  problem: Block | 'storage' | undefined;
  forgetProblem(): void;
}

export function useSubmit<D extends Draft = Draft>(
  queue: (draft: D) => AppThunk<Promise<Submission>> = submitItem,
): Submitter<D> {
  const dispatch = useAppDispatch();
  const [isSaving, setSaving] = useState(false);
  const [problem, setProblem] = useState<Submitter['problem']>();
  // A second tap can come before the first has been drawn.
  const isUnderWay = useRef(false);

  return {
    isSaving,
    problem,
    forgetProblem: () => setProblem(undefined),
    submit: async draft => {
      if (isUnderWay.current) {
        return undefined;
      }
      isUnderWay.current = true;
      setSaving(true);
      const submission = await dispatch(queue(draft));
      isUnderWay.current = false;
      setSaving(false);
      setProblem(submission.ok ? undefined : submission.problem);
      return submission;
    },
  };
}
