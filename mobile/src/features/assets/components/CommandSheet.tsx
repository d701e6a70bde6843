import { actionsOffered, noteInput, statusAfter } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import { useUser } from '../../../services/state';
import {
  AppText,
  ChoiceField,
  NoteSheet,
  statusIcons,
} from '../../../shared/components';
import { statusTones } from '../../../theme';
import type { Operation } from '../hooks/useOperation';

interface CommandSheetProps {
  operation: Operation;
}

export function CommandSheet({
  operation,
}: CommandSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  const { request, problem } = operation;
  if (!request) {
    return null;
  }
  const { asset, action, verifying } = request;
  return (
    <NoteSheet
      visible={request.isOpen}
      title={
        verifying
          ? t('assets.verify.confirm')
          : t(`assets.confirm.${action}`, { code: asset.code })
      }
      subtitle={joinFacts(verifying && asset.code, asset.name)}
      note={{ label: t('assets.confirm.note'), input: noteInput }}
      confirm={{
        label: t('common.confirm'),
        tone: action && statusTones[statusAfter[action]],
        busy: operation.isSaving,
      }}
      failure={problem && t(`common.block.${problem}`)}
      onConfirm={operation.confirm}
      onClose={operation.cancel}
    >
      <AppText tone="muted">{t('assets.confirm.recordOnly')}</AppText>
      {verifying && (
        <ChoiceField
          label={t('assets.verify.found')}
          choices={actionsOffered(user, asset.type).map(value => ({
            value,
            label: t(`common.status.${statusAfter[value]}`),
            icon: statusIcons[statusAfter[value]],
          }))}
          value={action}
          error={
            request.isUnanswered && !action
              ? t('assets.verify.choose')
              : undefined
          }
          onChange={operation.answer}
        />
      )}
    </NoteSheet>
  );
}
