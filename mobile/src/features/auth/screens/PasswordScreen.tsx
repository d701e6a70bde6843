import { passwordLength } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { AppText, FormPage } from '../../../shared/components';
import { PasswordField } from '../components/PasswordField';
import { usePasswordChange } from '../hooks/usePasswordChange';

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = usePasswordChange();
  const { control, focus } = form;
  return (
    <FormPage
      title={t('auth.change.title')}
      saveLabel={t('auth.change.title')}
      form={form}
    >
      <PasswordField
        control={control}
        name="current"
        label={t('auth.change.current')}
        autoComplete="current-password"
        enterKeyHint="next"
        blurOnSubmit={false}
        onSubmitEditing={() => focus('next')}
      />
      <PasswordField
        control={control}
        name="next"
        label={t('auth.change.next')}
        hint={t('common.problem.tooShort', passwordLength)}
        {...passwordLength}
        autoComplete="new-password"
        enterKeyHint="next"
        blurOnSubmit={false}
        onSubmitEditing={() => focus('again')}
      />
      <PasswordField
        control={control}
        name="again"
        label={t('auth.change.again')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.save}
      />
      <AppText tone="muted">{t('auth.change.effect')}</AppText>
    </FormPage>
  );
}
