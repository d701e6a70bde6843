// Hermes has no Intl.PluralRules, and without it Arabic's six forms fall to two.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const ARABIC_LETTER = /[\u0600-\u06ff]/;
const LATIN_OR_CODE = /[a-z]|\d-\d/i;

export const translator = createInstance();

/** Keeps a name or code in the other script from reordering the sentence around it. */
function isolate(text: string): string {
  const [foreign, ownDirection] =
    translator.language === 'ar'
      ? [LATIN_OR_CODE, '\u200f']
      : [ARABIC_LETTER, '\u200e'];
  // The mark keeps a line that begins with the name from taking the name's direction.
  return foreign.test(text) ? `${ownDirection}\u2068${text}\u2069` : text;
}

/** Keeps a code, coordinate or address left-to-right inside Arabic text. */
export function leftToRight(text: string): string {
  return translator.language === 'ar' ? `\u2066${text}\u2069` : text;
}

/** One line of facts, such as "V-12 · North · 2 hours ago". Empty ones are left out. */
export function joinFacts(
  ...facts: (string | null | undefined | false)[]
): string {
  return facts.flatMap(fact => (fact ? isolate(fact) : [])).join(' · ');
}

translator.use(initReactI18next).init({
  resources: { en: { translation: en }, ar: { translation: ar } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Nothing is rendered as HTML, so the escaping step is free to isolate each value.
  interpolation: { escape: isolate },
});
