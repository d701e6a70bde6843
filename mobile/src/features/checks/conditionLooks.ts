import type { Condition } from '@waterops/domain';
import type { IconName } from '../../shared/components';
import type { Tone } from '../../theme';

export const conditionLooks: Record<Condition, { tone: Tone; icon: IconName }> =
  {
    ok: { tone: 'success', icon: 'checkmark-done' },
    stiff: { tone: 'warning', icon: 'barbell' },
    seized: { tone: 'danger', icon: 'lock-closed' },
    passing: { tone: 'danger', icon: 'water' },
    not_found: { tone: 'danger', icon: 'eye-off' },
  };
