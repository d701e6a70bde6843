import type { Command } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { Badge, CommandStateBadge } from '../../../shared/components';

interface CommandBadgeProps {
  command: Pick<Command, 'state' | 'duplicateOf'>;
}

/** A command's state. One that gave way to a colleague's same action is no error. */
export function CommandBadge({ command }: CommandBadgeProps): ReactElement {
  const { t } = useTranslation();
  return command.duplicateOf ? (
    <Badge icon="people-outline" label={t('assets.duplicate.badge')} />
  ) : (
    <CommandStateBadge state={command.state} />
  );
}
