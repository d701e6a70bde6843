import { limits, noteInput, textInput } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import { useUser } from '../../../services/state';
import { AppText, NoteSheet, Notice } from '../../../shared/components';
import { CommandSheet } from '../../assets';
import { CheckSheet } from '../../checks';
import { HoldWarning, jobTitle } from '../../job-links';
import type { JobModel } from '../hooks/useJob';

const reasonInput = textInput(1, limits.noteMax);

function UpdateSheet({ model }: { model: JobModel }): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  const { request, problem, isSaving, cancel } = model.sheet;
  if (!request) {
    return null;
  }
  const { loose, view } = model;
  const { what, asset, stage } = request;
  const others = view.job.crew.filter(id => id !== user.id);
  const endsHold = view.job.state === 'closing' && stage && stage !== 'closing';
  const leaves = what === 'left' || loose.length > 0;
  return (
    <NoteSheet
      visible={request.isOpen}
      title={t(`jobs.update.${what}.title`, { code: asset?.code ?? '' })}
      subtitle={jobTitle(t, view.job)}
      draftKey={`job:${view.job.id}:${what}:${asset?.id ?? ''}`}
      note={
        leaves
          ? { label: t('jobs.note.required'), input: reasonInput }
          : { label: t('jobs.note.optional'), input: noteInput }
      }
      confirm={{
        label: t('common.confirm'),
        tone: leaves ? 'danger' : undefined,
        busy: isSaving,
      }}
      failure={problem && t(`common.block.${problem}`)}
      onConfirm={model.confirm}
      onClose={cancel}
    >
      <AppText tone="muted">{t(`jobs.update.${what}.message`)}</AppText>
      {endsHold && others.length > 0 && (
        <HoldWarning jobs={[{ ...view.job, crew: others }]} />
      )}
      {loose.length > 0 && (
        <Notice
          tone="danger"
          title={t('jobs.looseEnds')}
          message={joinFacts(...loose.map(step => step.asset.code))}
        />
      )}
    </NoteSheet>
  );
}

export function JobSheets({ model }: { model: JobModel }): ReactElement {
  return (
    <>
      <CommandSheet operation={model.operation} />
      <CheckSheet checking={model.checking} />
      <UpdateSheet model={model} />
    </>
  );
}
