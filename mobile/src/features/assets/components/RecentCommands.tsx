import { statusAfter } from '@waterops/domain';
import type { Command } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import {
  AppText,
  ListRow,
  Section,
  statusIcons,
} from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { statusTones } from '../../../theme';
import { useNames } from '../../reports';
import { CommandBadge } from './CommandBadge';
import { CommandRemarks } from './CommandRemarks';

interface RecentCommandsProps {
  commands: readonly Command[];
}

export function RecentCommands({
  commands,
}: RecentCommandsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('assets.commands')}>
      {commands.map(command => (
        <CommandRow key={command.id} command={command} />
      ))}
      {commands.length === 0 && (
        <AppText tone="muted">{t('assets.noCommands')}</AppText>
      )}
    </Section>
  );
}

function CommandRow({ command }: { command: Command }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const { action, note, rejectReason } = command;
  const status = statusAfter[action];
  return (
    <ListRow
      testID="asset-command"
      icon={statusIcons[status]}
      tone={rejectReason ? 'neutral' : statusTones[status]}
      title={t(`common.action.${action}`)}
      meta={joinFacts(
        format.dateTime(command.issuedAt),
        names.person(command.issuedBy),
      )}
      badge={<CommandBadge command={command} />}
    >
      {(rejectReason || note) && <CommandRemarks command={command} />}
    </ListRow>
  );
}
