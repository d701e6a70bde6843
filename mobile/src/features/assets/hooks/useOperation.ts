import { commandRefusal, statusAfter } from '@waterops/domain';
import type { Asset, CommandAction } from '@waterops/domain';
import { useUser } from '../../../services/state';
import { useSheetRequest } from '../../checks';
import type { SheetState } from '../../checks';

export interface CommandRequest {
  asset: Asset;
  /** A verification starts with none, so that a hurried tap confirms nothing unseen. */
  action?: CommandAction;
  verifying?: boolean;
  isUnanswered?: boolean;
  /** The action may match the status shown, and needs no remark if it does. */
  confirmsStatus?: boolean;
  /** The action matched the status shown, so the sheet offers to say that the map was wrong. */
  wasBlocked?: boolean;
}

export interface Operation extends SheetState<CommandRequest> {
  /** Opens the `CommandSheet`, or says why the action is refused. */
  begin(
    asset: Asset,
    action: CommandAction,
    options?: Pick<CommandRequest, 'confirmsStatus'>,
  ): void;
  /** The same for checking on site whether a refused action was carried out. */
  verify(asset: Asset, refused: CommandAction): void;
  /** What a verification found, which may be the status already shown. */
  answer(action: CommandAction): void;
  confirm(note: string, correctsMap: boolean): void;
}

/** Operates any asset, through one `CommandSheet`. */
export function useOperation(): Operation {
  const user = useUser();
  const { ask, amend, save, sheet } = useSheetRequest<CommandRequest>();
  const { request } = sheet;
  return {
    ...sheet,
    begin: (asset, action, { confirmsStatus } = {}) => {
      const wasBlocked =
        !confirmsStatus && asset.status === statusAfter[action];
      ask(
        { asset, action, confirmsStatus, wasBlocked },
        commandRefusal(user, asset, action),
      );
    },
    verify: (asset, refused) =>
      ask(
        { asset, verifying: true, confirmsStatus: true },
        commandRefusal(user, asset, refused),
      ),
    answer: action => amend({ action }),
    confirm: async (note, correctsMap) => {
      if (!request?.action) {
        return amend({ isUnanswered: true });
      }
      const submission = await save({
        kind: 'command',
        payload: { assetId: request.asset.id, action: request.action, note },
        confirmsStatus: request.confirmsStatus || correctsMap,
      });
      if (
        submission?.ok === false &&
        submission.problem.startsWith('already_')
      ) {
        amend({ wasBlocked: true });
      }
    },
  };
}
