import { refusalOn } from '@waterops/domain';
import type { Asset, Condition } from '@waterops/domain';
import { useUser } from '../../../services/state';
import { useSheetRequest } from './useSheetRequest';
import type { SheetState } from './useSheetRequest';

interface CheckOptions {
  /** The conditions to offer, if not all. */
  choices?: readonly Condition[];
  onSaved?(condition: Condition): void;
}

interface Finding {
  condition: Condition;
  turns?: number;
  note: string;
}

type Request = CheckOptions & { asset: Asset };

export interface Checking extends SheetState<Request> {
  /** Opens the `CheckSheet`, or says why this user cannot record a check here. */
  begin(asset: Asset, options?: CheckOptions): void;
  confirm(finding: Finding): void;
}

/** Records a check of any asset, through one `CheckSheet`. */
export function useChecking(): Checking {
  const user = useUser();
  const { ask, save, sheet } = useSheetRequest<Request>();
  return {
    ...sheet,
    begin: (asset, options) =>
      ask({ asset, ...options }, refusalOn(asset, user, 'recordChecks')),
    confirm: async finding => {
      if (sheet.request) {
        const { asset, onSaved } = sheet.request;
        const payload = { assetId: asset.id, ...finding };
        if ((await save({ kind: 'check', payload }))?.ok) {
          onSaved?.(finding.condition);
        }
      }
    },
  };
}
