import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { EmptyView, PushButton } from '../../shared/components';
import type { IconName } from '../../shared/components';
import type { StartFault } from '../store/startApp';

type Fault = StartFault | 'crash';

interface FaultViewProps {
  fault: Fault;
  onRetry(): void;
}

const icons: Record<Fault, IconName> = {
  otherTab: 'browsers-outline',
  insecurePage: 'lock-open-outline',
  newerDatabase: 'arrow-up-circle-outline',
  storage: 'server-outline',
  crash: 'construct-outline',
};

export function WholeScreenMessage(
  props: ComponentProps<typeof EmptyView>,
): ReactElement {
  return (
    <ScrollView role="main" contentContainerStyle={styles.content}>
      <EmptyView {...props} />
    </ScrollView>
  );
}

export function FaultView({ fault, onRetry }: FaultViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <WholeScreenMessage
      icon={icons[fault]}
      title={t(`shell.fault.${fault}.title`)}
      hint={t(`shell.fault.${fault}.hint`)}
    >
      <PushButton
        icon="refresh"
        label={t('shell.fault.tryAgain')}
        onPress={onRetry}
      />
    </WholeScreenMessage>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
