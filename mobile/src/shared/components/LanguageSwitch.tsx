import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  directionOf,
  languageNames,
  languages,
  platformLocale,
  useLanguage,
  useTranslation,
} from '../../i18n';
import type { Language } from '../../i18n';
import { Chip } from './Chip';
import { Dialog } from './Dialog';
import { WrapRow } from './Row';

function awaitsRestart(language: Language): boolean {
  return platformLocale.layoutDirection(language) !== directionOf(language);
}

export function LanguageSwitch(): ReactElement {
  const { t, i18n } = useTranslation();
  const current = useLanguage();
  // Android can start an Arabic phone's first run left-to-right.
  const [needsRestart, setNeedsRestart] = useState(awaitsRestart(current));

  const choose = (language: Language): void => {
    i18n.changeLanguage(language);
    setNeedsRestart(awaitsRestart(language));
  };

  return (
    <>
      <WrapRow role="radiogroup" aria-label={t('common.language.label')}>
        {languages.map(language => (
          <Chip
            key={language}
            role="radio"
            label={languageNames[language]}
            selected={language === current}
            onPress={() => choose(language)}
          />
        ))}
      </WrapRow>
      <Dialog
        visible={needsRestart}
        icon="language"
        title={t('common.language.restartTitle')}
        message={t('common.language.restartMessage')}
        onClose={() => setNeedsRestart(false)}
      />
    </>
  );
}
