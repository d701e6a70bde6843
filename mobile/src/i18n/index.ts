import { useTranslation } from 'react-i18next';
import { languageOf } from './languages';
import type { Direction, Language } from './languages';
import { platformLocale } from './platformLocale';

export type { TFunction } from 'i18next';
export * from './languages';
export { directionOfText, inReadingOrder, withoutMarks } from './textDirection';
export * from './translator';
export { platformLocale, useTranslation };

export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}

export function useDirection(): Direction {
  return platformLocale.layoutDirection(useLanguage());
}
