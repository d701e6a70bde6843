import { languageOf, platformLocale, translator } from '../../i18n';
import { crashReporter } from '../../services/crash';
import { settings } from '../../services/device';

const SETTING = 'language';

translator.on('languageChanged', tag => {
  platformLocale.adopt(languageOf(tag));
  settings.write(SETTING, tag).catch(crashReporter.record);
});

/** The language last used here, or on the first run the device's. */
export async function restoreLanguage(): Promise<void> {
  // A lost preference must not keep a crew out of the app.
  const saved = await settings
    .read<string>(SETTING)
    .catch(crashReporter.record);
  await translator.changeLanguage(
    languageOf(saved ?? platformLocale.deviceTag()),
  );
}
