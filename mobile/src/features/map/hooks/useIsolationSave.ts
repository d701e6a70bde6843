import { useTranslation } from '../../../i18n';
import type { IsolationSave } from '../../../services/isolation';
import { useAppDispatch } from '../../../services/state';
import { useToast } from '../../../shared/components';

/** Stores a change to an isolation, and tells the user if it could not. */
export function useIsolationSave(): (
  save: IsolationSave,
) => Promise<string | null> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  return async save => {
    const id = await dispatch(save);
    if (!id) {
      toast(t('common.block.storage'), 'danger');
    }
    return id;
  };
}
