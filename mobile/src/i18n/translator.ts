// Hermes has no Intl.PluralRules, and without it Arabic's six forms fall to two.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ar } from './ar';
import { en } from './en';
import { directionOf, languageOf } from './languages';
import type { Direction } from './languages';
import { embedded, isolated } from './textDirection';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const translator = createInstance();

/** The direction of the app's own sentences, which on a phone can differ from its layout's. */
export function sentenceDirection(): Direction {
  return directionOf(languageOf(translator.language));
}

/** Keeps a name, code or number from reordering the sentence around it. */
function isolate(text: string): string {
  return embedded(text, sentenceDirection());
}

/** Keeps a code, coordinate or address left-to-right inside Arabic text. */
export function leftToRight(text: string): string {
  return sentenceDirection() === 'rtl' ? isolated(text, 'ltr') : text;
}

/** Names or codes with commas between, in the order given in either language. */
export function joinList(items: readonly string[]): string {
  return items.map(isolate).join(sentenceDirection() === 'rtl' ? '، ' : ', ');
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
