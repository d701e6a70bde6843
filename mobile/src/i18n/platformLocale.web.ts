import { directionOf } from './languages';
import type { PlatformLocale } from './languages';

export const platformLocale: PlatformLocale = {
  deviceTag: () => navigator.language,
  adopt: language => {
    document.documentElement.lang = language;
    document.documentElement.dir = directionOf(language);
  },
  layoutDirection: directionOf,
  directionProps: direction => ({ dir: direction }),
  directedText: text => text,
  rootStyle: () => ({}),
  textStart: direction => (direction === 'rtl' ? 'right' : 'left'),
};
