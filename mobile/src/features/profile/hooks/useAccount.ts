import { coversAllZones } from '@waterops/domain';
import type { User } from '@waterops/domain';
import { useTranslation } from '../../../i18n';
import { selectUser, signOut } from '../../../services/session';
import { useAppDispatch, useAppSelector } from '../../../services/state';
import { selectConnection } from '../../../services/sync';
import { useToast } from '../../../shared/components';
import { useNames } from '../../reports';

interface Account {
  user: User;
  zones: string;
  lastSyncAt: string | null;
  queueLength: number;
  signOut(): Promise<void>;
}

/** Null for the moment between signing out and leaving the screen. */
export function useAccount(): Account | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const user = useAppSelector(selectUser);
  const { lastSyncAt, queued, errors } = useAppSelector(selectConnection);
  const names = useNames();
  if (!user) {
    return null;
  }
  return {
    user,
    zones: coversAllZones(user)
      ? t('profile.allZones')
      : user.zoneIds.map(names.zone).join('\n') || t('profile.noZones'),
    lastSyncAt,
    queueLength: queued + errors,
    signOut: async () => {
      if (!(await dispatch(signOut()))) {
        toast(t('profile.signOutFailed'), 'danger');
      }
    },
  };
}
