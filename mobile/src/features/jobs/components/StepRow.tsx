import { commandRefusal, isShut, statusAfter } from '@waterops/domain';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import type { ShownJob } from '../../../services/jobs';
import { useUser } from '../../../services/state';
import {
  AppText,
  Badge,
  PushButton,
  UnsentBadge,
  WrapRow,
} from '../../../shared/components';
import { space, statusTones } from '../../../theme';
import { WhoCan } from '../../assets';
import { AssetCard } from '../../isolation';
import type { JobModel } from '../hooks/useJob';
import { stepRemarks } from '../stepRemarks';

interface StepRowProps {
  step: ShownJob['steps'][number];
  model: JobModel;
  number?: number;
}

type Choice = ComponentProps<typeof PushButton>;

export function StepRow({ step, model, number }: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { job } = model.view;
  const { asset, action, state, status, need } = step;
  const refusal = state === 'due' && commandRefusal(user, asset, action);
  const remarks = stepRemarks(t, step);
  const isClosing = job.state === 'closing';

  const choices: Choice[] = [];
  const offer = (
    label: string,
    onPress: () => void,
    look?: Partial<Choice>,
  ): number =>
    choices.push({
      label,
      onPress,
      variant: 'plain',
      style: styles.aside,
      ...look,
    });
  if (state === 'ask') {
    for (const mark of ['claimed', 'stays'] as const) {
      const look = { variant: 'tinted', grow: true } as const;
      offer(t(`jobs.step.${mark}`), () => model.mark(asset, mark), look);
    }
  } else if (isClosing && asset.type === 'valve' && need !== 'spare') {
    const fault = isShut(status) ? 'letsWaterBy' : 'cannotClose';
    const label = t(`jobs.step.${need === 'stuck' ? 'canClose' : fault}`);
    offer(label, () => model.toggleStuck(step));
  } else if (!isClosing && state === 'due') {
    offer(t('jobs.step.leave'), () => model.mark(asset, 'left'));
  } else if (
    job.state === 'reopening' &&
    (state === 'stays' || state === 'left')
  ) {
    offer(t('jobs.step.putBack'), () => model.mark(asset, 'claimed'));
  }
  if (state === 'due' && !refusal) {
    offer(
      t(`common.action.${action}`),
      // After a refused command, the map may show this status already.
      () => model.operation.begin(asset, action, { confirmsStatus: true }),
      {
        variant: 'solid',
        tone: statusTones[statusAfter[action]],
        style: styles.operate,
      },
    );
  }

  const hasMarks = asset.unsent || refusal || remarks.length > 0;
  return (
    <AssetCard
      asset={asset}
      status={status}
      number={number}
      from={job.type === 'isolation' ? job : undefined}
      marks={
        (hasMarks || state === 'ask') && (
          <>
            <WrapRow>
              <UnsentBadge unsent={asset.unsent} />
              {remarks.map((remark, place) => (
                <Badge key={place} {...remark} />
              ))}
              {refusal && (
                <Badge
                  icon="lock-closed"
                  tone="warning"
                  label={t(`common.block.${refusal}`)}
                />
              )}
            </WrapRow>
            {refusal && <WhoCan asset={asset} action={action} />}
            {state === 'ask' && (
              <AppText variant="label" tone="warning">
                {t('jobs.step.question')}
              </AppText>
            )}
          </>
        )
      }
      buttons={
        choices.length > 0 &&
        choices.map(choice => (
          <PushButton
            key={choice.label}
            aria-label={joinFacts(choice.label, asset.code)}
            {...choice}
          />
        ))
      }
    />
  );
}

const styles = StyleSheet.create({
  aside: { paddingHorizontal: space.sm },
  operate: { minWidth: 104, marginStart: 'auto' },
});
