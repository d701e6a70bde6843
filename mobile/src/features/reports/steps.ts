import { isOpenStatus, locksAsset } from '@waterops/domain';
import type { Asset, Report, ReportStatus } from '@waterops/domain';

export type Step =
  | 'assign'
  | 'reassign'
  | 'reopenAndAssign'
  | 'start'
  | 'reopen'
  | 'resolve'
  | 'close';

/** What a change of status is called, which depends on where the report stands. */
export function stepTo(report: Report, to: ReportStatus): Step {
  if (!isOpenStatus(to)) {
    return to === 'closed' ? 'close' : 'resolve';
  }
  if (!isOpenStatus(report.status)) {
    return to === 'assigned' ? 'reopenAndAssign' : 'reopen';
  }
  if (to === 'assigned') {
    return report.assigneeId ? 'reassign' : 'assign';
  }
  return 'start';
}

/** What the user should know before confirming a step. */
export function effectsOf(
  step: Step,
  {
    report,
    asset,
    isLastOpen,
  }: { report: Report; asset: Asset; isLastOpen: boolean },
): ('unlocks' | 'locks' | 'final')[] {
  const applies = {
    unlocks:
      (step === 'resolve' || step === 'close') &&
      isLastOpen &&
      asset.underMaintenance,
    locks:
      step === 'reopen' &&
      locksAsset(report.priority) &&
      !asset.underMaintenance,
    final: step === 'close',
  };
  return (['unlocks', 'locks', 'final'] as const).filter(name => applies[name]);
}
