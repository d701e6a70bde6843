import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTranslation } from '../../../i18n';
import {
  AppText,
  FormTextField,
  IconTile,
  LanguageSwitch,
  Notice,
  Panel,
  PushButton,
} from '../../../shared/components';
import { corners, sizes, space } from '../../../theme';
import { EndingNotice } from '../components/EndingNotice';
import { PasswordField } from '../components/PasswordField';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, problem, isBusy, focusPassword, submit } = useSignIn();

  return (
    <SafeAreaView role="main" edges={['top', 'bottom']} style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Panel style={styles.card}>
          <View style={styles.brand}>
            <IconTile icon="valve" size={80} round solid />
            <AppText
              role="heading"
              aria-level={1}
              variant="title"
              centered
              style={styles.name}
            >
              {t('common.appName')}
            </AppText>
            <AppText tone="muted" centered>
              {t('auth.tagline')}
            </AppText>
          </View>
          <EndingNotice />
          <View role="form" aria-label={t('auth.form')}>
            <FormTextField
              control={control}
              name="email"
              label={t('auth.email')}
              ltr
              inputMode="email"
              autoComplete="username"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="next"
              onSubmitEditing={focusPassword}
              blurOnSubmit={false}
            />
            <PasswordField
              control={control}
              name="password"
              label={t('auth.password')}
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={submit}
            />
            {problem && (
              <Notice
                tone="danger"
                message={t(`auth.problem.${problem}`)}
                style={styles.problem}
              />
            )}
            <PushButton
              label={t('auth.signIn')}
              busy={isBusy}
              onPress={submit}
            />
          </View>
          <AppText variant="caption" tone="muted" centered>
            {t('auth.staffOnly')}
          </AppText>
        </Panel>
        <LanguageSwitch />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  card: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    gap: space.lg,
    padding: space.xxl,
    borderRadius: corners.dialog,
  },
  brand: { alignItems: 'center' },
  name: { marginTop: space.sm },
  problem: { marginBottom: space.lg },
});
