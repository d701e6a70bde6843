import { I18nManager } from 'react-native';
import { directionOf } from './languages';
import type { Direction, PlatformLocale } from './languages';
import { withLeadingMarks } from './textDirection';

const layoutDirection = (): Direction => (I18nManager.isRTL ? 'rtl' : 'ltr');

export const platformLocale: PlatformLocale = {
  deviceTag: () => Intl.DateTimeFormat().resolvedOptions().locale,
  adopt: language => {
    // Both, or an Arabic phone would mirror the English app.
    const isRtl = directionOf(language) === 'rtl';
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  layoutDirection,
  directionProps: () => ({}),
  directedText: (text, direction) =>
    withLeadingMarks(text, direction, layoutDirection()),
  // Or Android would mirror the layout, but not the icons, at its next measurement.
  rootStyle: direction => ({ direction }),
  // React Native itself swaps left and right in a mirrored layout.
  textStart: () => 'left',
};
