import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { languageOf } from './languages';
import type { Direction, Language } from './languages';
import { platformLocale } from './platformLocale';
import { translator } from './translator';

export type { TFunction } from 'i18next';
export * from './languages';
export { directionOfText, inReadingOrder, withoutMarks } from './textDirection';
export * from './translator';
export { platformLocale, useTranslation };

function watchLanguage(notify: () => void): () => void {
  translator.on('languageChanged', notify);
  return () => translator.off('languageChanged', notify);
}

/** Every piece of text calls this, and `useTranslation` costs too much for that. */
export function useLanguage(): Language {
  return languageOf(
    useSyncExternalStore(watchLanguage, () => translator.language),
  );
}

export function useDirection(): Direction {
  return platformLocale.layoutDirection(useLanguage());
}
