import {
  jobRefusal,
  looseEnds,
  marksToMove,
  refusalOn,
} from '@waterops/domain';
import type {
  Asset,
  Condition,
  JobStage,
  Mark,
  Refusal,
  StepView,
} from '@waterops/domain';
import { useTranslation } from '../../../i18n';
import { marksAround } from '../../../services/jobs';
import type { ShownJob } from '../../../services/jobs';
import { useAppDispatch, useUser } from '../../../services/state';
import { useToast } from '../../../shared/components';
import { useOperation } from '../../assets';
import { useChecking, useSheetRequest } from '../../checks';
import type { Checking, SheetState } from '../../checks';

type AskedMark = 'claimed' | 'stays' | 'left' | 'stuck' | 'listed';

/** What the `UpdateSheet` confirms. */
export interface Update {
  /** Names its words. */
  what: JobStage | 'joined' | 'start' | 'grow' | AskedMark;
  stage?: JobStage;
  marks?: Mark[];
  asset?: Asset;
}

export interface JobModel {
  view: ShownJob;
  operation: ReturnType<typeof useOperation>;
  checking: Checking;
  sheet: SheetState<Update>;
  /** What the update in the sheet would leave undone. */
  loose: StepView[];
  refusal(stage?: JobStage): Refusal | undefined;
  /** Every change is confirmed in a sheet, so a double tap never reaches a second row. */
  ask(update: Update): void;
  move(stage: JobStage): void;
  mark(asset: Asset, mark: AskedMark): void;
  confirm(note: string): void;
  /** For a valve that will not stop the water, or does after all. */
  toggleStuck(step: StepView): void;
}

function findingsFor({ need, status }: StepView): Condition[] {
  if (need === 'stuck') {
    return ['ok', 'stiff'];
  }
  return status === 'closed' ? ['passing'] : ['seized', 'not_found', 'passing'];
}

export function useJob(view: ShownJob): JobModel {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const user = useUser();
  const checking = useChecking();
  const { ask, save, sheet } = useSheetRequest<Update>();
  const { job, steps } = view;
  const { request } = sheet;
  const stage = request?.stage;
  const refusal = (to?: JobStage): Refusal | undefined =>
    jobRefusal(
      user,
      job,
      steps.map(step => step.asset),
      to,
    );

  const toggleStuck = async (step: StepView): Promise<void> => {
    const { asset } = step;
    const mark = step.need === 'stuck' ? 'listed' : 'stuck';
    const marks = await dispatch(
      marksAround(view, { assetId: asset.id, mark }),
    );
    if (!marks) {
      toast(t('common.loadFailed.title'), 'danger');
    } else if (refusalOn(asset, user, 'recordChecks')) {
      ask({ what: mark, asset, marks }, refusal());
    } else {
      const onSaved = async (): Promise<void> => {
        const saved = await save({
          kind: 'jobUpdate',
          payload: { jobId: job.id, marks },
        });
        if (saved && !saved.ok) {
          toast(t(`common.block.${saved.problem}`), 'danger');
        }
      };
      checking.begin(asset, { choices: findingsFor(step), onSaved });
    }
  };

  return {
    view,
    operation: useOperation(),
    checking,
    sheet,
    loose: stage ? looseEnds(view, stage) : [],
    refusal,
    toggleStuck,
    ask: update => ask(update, refusal(update.stage)),
    move: to => ask({ what: to, stage: to }, refusal(to)),
    mark: (asset, mark) =>
      ask(
        { what: mark, asset, marks: [{ assetId: asset.id, mark }] },
        refusal(),
      ),
    confirm: note => {
      const marks = request?.marks ?? (stage ? marksToMove(view, stage) : []);
      const payload = { jobId: job.id, stage, marks, note };
      void save({ kind: 'jobUpdate', payload });
    },
  };
}
