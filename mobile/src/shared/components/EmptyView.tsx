import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { sizes, space } from '../../theme';
import { AppText } from './AppText';
import { PushButton } from './PushButton';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** What to do next: a button. */
  children?: ReactNode;
}

export function EmptyView({
  icon,
  title,
  hint,
  children,
}: EmptyViewProps): ReactElement {
  return (
    <View style={styles.view}>
      <Icon name={icon} size={52} />
      <AppText role="heading" aria-level={2} variant="subheading" centered>
        {title}
      </AppText>
      {hint ? (
        <AppText tone="muted" centered>
          {hint}
        </AppText>
      ) : null}
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

/** For a read of the device's database that failed. */
export function LoadFailure({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="alert-circle-outline"
      title={t('common.loadFailed.title')}
      hint={t('common.loadFailed.hint')}
    >
      <PushButton
        variant="tinted"
        icon="refresh"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: sizes.dialogWidth,
    padding: space.xxl,
  },
  action: { marginTop: space.sm },
});
