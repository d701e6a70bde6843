import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { crashReporter } from '../../services/crash';
import type { Repair } from '../../services/engine';
import { PushButton } from '../../shared/components';
import { acknowledgeRepair } from '../store/databaseFile';
import { WholeScreenMessage } from './FaultView';

interface RepairNewsProps {
  repair: Repair | undefined;
  children: ReactNode;
}

/** Stands before the app after a repair, until the user has read what was lost. */
export function RepairNews({ repair, children }: RepairNewsProps): ReactNode {
  const { t } = useTranslation();
  const [isRead, setRead] = useState(false);
  if (!repair || isRead) {
    return children;
  }
  const sentences = [
    t(repair.lostWork ? 'shell.repair.lostWork' : 'shell.repair.keptWork'),
    repair.lostRecords && t('shell.repair.lostRecords'),
  ];
  return (
    <WholeScreenMessage
      icon="medkit-outline"
      title={t('shell.repair.title')}
      hint={sentences.filter(Boolean).join('\n\n')}
    >
      <PushButton
        label={t('shell.repair.goOn')}
        onPress={() => {
          setRead(true);
          acknowledgeRepair().catch(crashReporter.record);
        }}
      />
    </WholeScreenMessage>
  );
}
