import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  directionOf,
  languageNames,
  languages,
  useDirection,
  useLanguage,
  useTranslation,
} from '../../i18n';
import { sizes } from '../../theme';
import { Chip } from './Chip';
import { Notice } from './Notice';
import { WrapRow } from './Row';

/** The prompt to reopen is no dialog, since iOS shows none while the sign-out dialog is closing. */
export function LanguageSwitch(): ReactElement {
  const { t, i18n } = useTranslation();
  const current = useLanguage();
  const awaitsRestart = useDirection() !== directionOf(current);

  return (
    <>
      {awaitsRestart && (
        <Notice
          tone="warning"
          icon="language"
          title={t('common.language.restartTitle')}
          message={t('common.language.restartMessage')}
          style={styles.prompt}
        />
      )}
      <WrapRow role="radiogroup" aria-label={t('common.language.label')}>
        {languages.map(language => (
          <Chip
            key={language}
            role="radio"
            label={languageNames[language]}
            selected={language === current}
            onPress={() => i18n.changeLanguage(language)}
          />
        ))}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { width: '100%', maxWidth: sizes.dialogWidth },
});
