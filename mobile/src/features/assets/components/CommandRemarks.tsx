import type { Command } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import { AppText } from '../../../shared/components';

interface CommandRemarksProps {
  command: Command;
}

/** Why a command was rejected, and what its author noted. */
export function CommandRemarks({ command }: CommandRemarksProps): ReactElement {
  const { t } = useTranslation();
  const { rejectReason, rejectDetail, note } = command;
  return (
    <>
      {rejectReason && (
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
