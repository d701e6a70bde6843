import type { Command } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import { AppText } from '../../../shared/components';
import { useNames } from '../../reports';

interface CommandRemarksProps {
  command: Command;
}

/** Why a command did not count, and what its author noted. */
export function CommandRemarks({ command }: CommandRemarksProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { duplicateOf, rejectReason, rejectDetail, note } = command;
  return (
    <>
      {duplicateOf && (
        <AppText variant="label" tone="muted">
          {t('assets.duplicate.remark', { person: names.person(duplicateOf) })}
        </AppText>
      )}
      {rejectReason && !duplicateOf && (
        <AppText variant="label" tone="danger">
          {joinFacts(
            t(`common.rejectReason.${rejectReason}`),
            rejectDetail && t(`common.block.${rejectDetail}`),
          )}
        </AppText>
      )}
      {note ? <AppText>{note}</AppText> : null}
    </>
  );
}
