import { render, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import { restoreLanguage } from '../../src/app/store/language';
import { translator } from '../../src/i18n';
import { LanguageSwitch } from '../../src/shared/components';
import { see, tap, until } from './phone';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

test('a phone asks to be reopened for a new direction, and remembers the language', async () => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  await restoreLanguage();
  // So that an Arabic phone does not mirror the English app.
  expect(allowRTL).toHaveBeenLastCalledWith(false);
  render(<LanguageSwitch />);

  await tap('العربية', 'radio');
  await see('أعد فتح التطبيق');
  expect(allowRTL).toHaveBeenLastCalledWith(true);
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  await tap('English', 'radio');
  await until(() =>
    expect(screen.queryAllByText(/Reopen|أعد فتح/).length).toBe(0),
  );
  await tap('العربية', 'radio');

  screen.unmount();
  await restoreLanguage();
  expect(translator.language).toBe('ar');

  // As on an Arabic phone's first run, the layout is still left-to-right.
  render(<LanguageSwitch />);
  await see('أعد فتح التطبيق');
});
