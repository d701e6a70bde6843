import type { StepView } from '@waterops/domain';
import type { TFunction } from '../../i18n';
import type { IconName } from '../../shared/components';
import type { Tone } from '../../theme';
import { jobTitle } from '../job-links';

interface Remark {
  label: string;
  icon: IconName;
  tone?: Tone;
}

/** The badges that say why a step stands as it does. */
export function stepRemarks(
  t: TFunction,
  { state, heldBy, action, lastTurn }: StepView,
): Remark[] {
  const opens = action === 'open' || action === 'start';
  const remarks = heldBy.map((other): Remark => {
    const job = jobTitle(t, other);
    return opens
      ? {
          label: t('jobs.step.heldBy', { job }),
          icon: 'hand-left',
          tone: 'danger',
        }
      : { label: t('jobs.step.alsoFor', { job }), icon: 'git-merge-outline' };
  });
  if (state === 'stays' || state === 'left' || state === 'passed') {
    remarks.push({
      label: t(`jobs.step.${state}`),
      icon: 'flag',
      tone: 'warning',
    });
  }
  if (lastTurn?.refusal) {
    const label = t('jobs.step.refused', {
      action: t(`common.action.${lastTurn.what}`),
      cause: t(`common.block.${lastTurn.refusal}`),
    });
    remarks.push({ label, icon: 'ban', tone: 'danger' });
  }
  return remarks;
}
