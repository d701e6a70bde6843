export const languages = ['en', 'ar'] as const;

export type Language = (typeof languages)[number];
export type Direction = 'ltr' | 'rtl';

/** Each in its own script, so that someone lost in the other can find it. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
};

/** The language that serves a tag such as `ar-JO`. */
export function languageOf(tag: string): Language {
  return /^ar\b/i.test(tag) ? 'ar' : 'en';
}

export function directionOf(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** How a platform learns the device's language and lays the app out for one. */
export interface PlatformLocale {
  deviceTag(): string;
  adopt(language: Language): void;
  /** The direction in force, which on a phone lags the language until the next launch. */
  layoutDirection(language: Language): Direction;
  /** Props that set the direction of a view, text or input. */
  directionProps(direction: Direction): object;
  /** The text with whatever marks hold it to a direction, where props cannot. */
  directedText(text: string, direction: Direction): string;
  /** The style that holds the whole app to a direction. */
  rootStyle(direction: Direction): { direction?: Direction };
  /** The `textAlign` that puts text at the start of the layout. */
  textStart(direction: Direction): 'left' | 'right';
}
