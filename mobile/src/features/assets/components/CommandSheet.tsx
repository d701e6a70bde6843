import {
  actionsOffered,
  limits,
  statusAfter,
  textInput,
} from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import { useHolds } from '../../../services/jobs';
import { answerOnly, useAssetQuery, useUser } from '../../../services/state';
import {
  AppText,
  ChoiceField,
  NoteSheet,
  Notice,
  statusIcons,
} from '../../../shared/components';
import { statusTones } from '../../../theme';
import { HoldWarning } from '../../job-links';
import type { CommandRequest, Operation } from '../hooks/useOperation';
import { useValveFacts } from '../hooks/useValveFacts';

interface CommandSheetProps {
  operation: Operation;
}

interface RequestProps extends CommandSheetProps {
  request: CommandRequest & { isOpen: boolean };
}

export function CommandSheet({
  operation,
}: CommandSheetProps): ReactElement | null {
  const { request } = operation;
  return request ? (
    <RequestSheet operation={operation} request={request} />
  ) : null;
}

function RequestSheet({ operation, request }: RequestProps): ReactElement {
  const { t } = useTranslation();
  const { asset, action, verifying } = request;
  const { problem } = operation;
  const turning = useValveFacts().turning(asset);
  // A colleague may change the status again while the sheet is open.
  const { status } =
    useAssetQuery(asset.id, { selectFromResult: answerOnly }).currentData ??
    asset;
  const target = action && statusAfter[action];
  const already = request.wasBlocked &&
    action &&
    status === target && {
      title: t(`common.block.already_${statusAfter[action]}`),
      remark: t(`assets.already.${action}`),
    };
  const opening = already ? `${already.remark}\n` : '';
  const holds = useHolds(asset.id, action);
  const isHeld = Boolean(holds?.length);
  const answer = already ? already.remark : t('common.confirm');
  const question =
    action && !verifying
      ? t(`assets.confirm.${action}`, { code: asset.code })
      : t('assets.verify.confirm');

  return (
    <NoteSheet
      visible={request.isOpen}
      title={already ? already.title : question}
      subtitle={joinFacts((verifying || already) && asset.code, asset.name)}
      draftKey={`command:${asset.id}`}
      note={{
        label: t(isHeld ? 'assets.confirm.reason' : 'assets.confirm.note'),
        input: textInput(isHeld ? 1 : 0, limits.noteMax - opening.length),
      }}
      confirm={{
        label: isHeld ? t(`jobs.hold.anyway.${asset.type}`) : answer,
        tone: isHeld ? 'danger' : target && statusTones[target],
        busy: operation.isSaving || !holds,
      }}
      failure={
        problem && !problem.startsWith('already_')
          ? t(`common.block.${problem}`)
          : undefined
      }
      onConfirm={note => operation.confirm(opening + note, Boolean(already))}
      onClose={operation.cancel}
    >
      {holds && <HoldWarning jobs={holds} />}
      {turning ? <Notice icon="valve" title={turning} /> : null}
      <AppText tone="muted">
        {t(already ? 'assets.already.hint' : 'assets.confirm.recordOnly')}
      </AppText>
      {already && isHeld && (
        <AppText variant="strong">{already.remark}</AppText>
      )}
      {verifying && <StatusFound operation={operation} request={request} />}
    </NoteSheet>
  );
}

function StatusFound({ operation, request }: RequestProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { asset, action, isUnanswered } = request;
  return (
    <ChoiceField
      label={t('assets.verify.found')}
      choices={actionsOffered(user, asset.type).map(value => ({
        value,
        label: t(`common.status.${statusAfter[value]}`),
        icon: statusIcons[statusAfter[value]],
      }))}
      value={action}
      error={isUnanswered && !action ? t('assets.verify.choose') : undefined}
      onChange={operation.answer}
    />
  );
}
