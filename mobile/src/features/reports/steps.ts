import { isOpenStatus, locksAsset } from '@waterops/domain';
import type { Report, ReportStatus } from '@waterops/domain';
import { isAsset } from './subjects';
import type { Subject } from './subjects';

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
    subject,
    isLastOpen,
  }: { report: Report; subject: Subject; isLastOpen: boolean },
): ('unlocks' | 'locks' | 'final')[] {
  const applies = {
    unlocks:
      (step === 'resolve' || step === 'close') &&
      isLastOpen &&
      isAsset(subject) &&
      subject.underMaintenance,
    locks:
      (step === 'reopen' || step === 'reopenAndAssign') &&
      locksAsset(report.priority) &&
      isAsset(subject) &&
      !subject.underMaintenance,
    final: step === 'close',
  };
  return (['unlocks', 'locks', 'final'] as const).filter(name => applies[name]);
}
