import { commandBlock, commandRefusal } from '@waterops/domain';
import type { Asset, Block, CommandAction } from '@waterops/domain';
import { useState } from 'react';
import { useTranslation } from '../../../i18n';
import { useUser } from '../../../services/state';
import { useSubmit } from '../../../services/sync';
import type { Submitter } from '../../../services/sync';
import { useToast } from '../../../shared/components';

/** A verification starts with no answer, so that a hurried tap confirms nothing unseen. */
type Request = { asset: Asset } & (
  | { verifying: false; action: CommandAction }
  | { verifying: true; action?: CommandAction; isUnanswered?: boolean }
);

export interface Operation extends Pick<Submitter, 'isSaving' | 'problem'> {
  /** It outlives the sheet's closing, so that the words stay while the sheet slides away. */
  request: (Request & { isOpen: boolean }) | undefined;
  /** Opens the `CommandSheet`, or says why the action is blocked. */
  begin(asset: Asset, action: CommandAction): void;
  /** The same for checking on site whether a refused action was carried out. */
  verify(asset: Asset, refused: CommandAction): void;
  /** What a verification found, which may be the status already shown. */
  answer(action: CommandAction): void;
  confirm(note: string): void;
  cancel(): void;
}

/** Operates any asset, through one `CommandSheet`. */
export function useOperation(): Operation {
  const { t } = useTranslation();
  const toast = useToast();
  const user = useUser();
  const { submit, isSaving, problem, forgetProblem } = useSubmit();
  const [request, setRequest] = useState<Operation['request']>();

  const ask = (next: Request, block: Block | undefined): void => {
    if (block) {
      toast(t(`common.block.${block}`), 'warning');
    } else {
      forgetProblem();
      setRequest({ ...next, isOpen: true });
    }
  };
  // A slow save must not close a sheet that was opened after its own.
  const close = (): void =>
    setRequest(latest =>
      latest && latest === request ? { ...latest, isOpen: false } : latest,
    );

  return {
    request,
    isSaving,
    problem,
    begin: (asset, action) =>
      ask(
        { asset, action, verifying: false },
        commandBlock(user, asset, action),
      ),
    verify: (asset, refused) =>
      ask({ asset, verifying: true }, commandRefusal(user, asset, refused)),
    answer: action => setRequest(request && { ...request, action }),
    confirm: async note => {
      if (request?.action) {
        const { asset, action, verifying } = request;
        const submission = await submit({
          kind: 'command',
          payload: { assetId: asset.id, action, note },
          confirmsStatus: verifying,
        });
        if (submission?.ok) {
          close();
        }
      } else if (request?.verifying) {
        setRequest({ ...request, isUnanswered: true });
      }
    },
    cancel: close,
  };
}
