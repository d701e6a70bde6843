import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { corners, shadows, sizes, space, themedStyles } from '../../theme';
import type { Tone } from '../../theme';
import type { LeaveGuard } from '../utils';
import { AppText } from './AppText';
import { PushButton } from './PushButton';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { ButtonRow } from './Row';

interface DialogProps {
  visible: boolean;
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Without it the dialog only informs, and has one button. */
  confirm?: { label: string; onPress(): void; busy?: boolean };
  closeLabel?: string;
  onClose(): void;
  children?: ReactNode;
}

export function Dialog({
  visible,
  icon,
  tone = 'brand',
  title,
  message,
  confirm,
  closeLabel,
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Overlay
      visible={visible}
      label={title}
      placement="centre"
      onClose={onClose}
    >
      <View style={styles.card}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.lead}>
            <IconTile icon={icon} tone={tone} size={64} round />
            <AppText
              role="heading"
              aria-level={2}
              variant="subheading"
              centered
              style={styles.title}
            >
              {title}
            </AppText>
            {message ? (
              <AppText tone="muted" centered>
                {message}
              </AppText>
            ) : null}
          </View>
          {children}
        </ScrollView>
        <ButtonRow style={styles.buttons}>
          <PushButton
            grow
            variant={confirm ? 'outline' : 'solid'}
            tone={confirm ? 'neutral' : 'brand'}
            label={closeLabel ?? t(confirm ? 'common.cancel' : 'common.done')}
            onPress={onClose}
          />
          {confirm && (
            <PushButton
              grow
              tone={tone === 'danger' ? 'danger' : 'brand'}
              {...confirm}
            />
          )}
        </ButtonRow>
      </View>
    </Overlay>
  );
}

export function LeaveDialog({ guard }: { guard: LeaveGuard }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      visible={guard.isAsking}
      icon="create-outline"
      tone="danger"
      title={t('common.leaveForm.title')}
      message={t('common.leaveForm.message')}
      closeLabel={t('common.leaveForm.stay')}
      onClose={guard.stay}
      confirm={{ label: t('common.leaveForm.leave'), onPress: guard.leave }}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    width: '90%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '92%',
    borderRadius: corners.dialog,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
    ...shadows.overlay,
  },
  content: {
    gap: space.lg,
    padding: space.xl,
    paddingTop: space.xxl,
    paddingBottom: space.xs,
  },
  lead: { alignItems: 'center', gap: space.xs },
  title: { marginTop: space.md },
  buttons: { padding: space.xl, paddingTop: space.lg },
}));
