import type { Block } from '@waterops/domain';
import { useState } from 'react';
import { useTranslation } from '../../../i18n';
import { useSubmit } from '../../../services/sync';
import type { Submitter } from '../../../services/sync';
import { useToast } from '../../../shared/components';

export interface SheetState<Request> extends Pick<
  Submitter,
  'isSaving' | 'problem'
> {
  /** It outlives the sheet's closing, so that the words stay while the sheet slides away. */
  request: (Request & { isOpen: boolean }) | undefined;
  cancel(): void;
}

interface SheetRequest<Request> {
  sheet: SheetState<Request>;
  /** Opens the sheet, or says what blocks it. */
  ask(request: Request, block: Block | undefined): void;
  amend(changes: Partial<Request>): void;
  /** Closes the sheet once the item is queued. */
  save: Submitter['submit'];
}

/** The life of a sheet that queues one item. */
export function useSheetRequest<Request>(): SheetRequest<Request> {
  const { t } = useTranslation();
  const toast = useToast();
  const { submit, isSaving, problem, forgetProblem } = useSubmit();
  const [request, setRequest] = useState<SheetState<Request>['request']>();

  // A slow save must not change a sheet that was opened after its own.
  const amend = (changes: Partial<Request> | { isOpen: false }): void =>
    setRequest(latest =>
      latest && latest === request ? { ...latest, ...changes } : latest,
    );
  const cancel = (): void => amend({ isOpen: false });

  return {
    sheet: { request, isSaving, problem, cancel },
    amend,
    ask: (next, block) => {
      if (block) {
        toast(t(`common.block.${block}`), 'warning');
      } else {
        forgetProblem();
        setRequest({ ...next, isOpen: true });
      }
    },
    save: async draft => {
      const submission = await submit(draft);
      if (submission?.ok) {
        cancel();
      }
      return submission;
    },
  };
}
