import { ar } from '../../src/i18n/ar';
import { en } from '../../src/i18n/en';
import { languageOf } from '../../src/i18n/languages';
import { translator } from '../../src/i18n/translator';
import { ageText } from '../../src/shared/utils/ageText';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

const texts = { en: new Map(flatten(en)), ar: new Map(flatten(ar)) };

/** Every key that a language needs: those of either, with its own plural forms. */
function keysNeeded(language) {
  const forms = new Intl.PluralRules(language).resolvedOptions()
    .pluralCategories;
  return [...texts.en.keys(), ...texts.ar.keys()].flatMap(key =>
    PLURAL_FORM.test(key)
      ? forms.map(form => key.replace(PLURAL_FORM, `_${form}`))
      : key,
  );
}

function placeholders(text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map(match => match[1]);
  return [...new Set(names)].sort().join();
}

test.each(['en', 'ar'])('%s has every key and plural form', language => {
  expect(keysNeeded(language).filter(key => !texts[language].get(key))).toEqual(
    [],
  );
});

test('both languages fill in the same values', () => {
  // Arabic spells out the number one.
  const differing = [...texts.en]
    .filter(([key]) => !key.endsWith('_one'))
    .filter(
      ([key, text]) =>
        placeholders(text) !== placeholders(texts.ar.get(key) ?? ''),
    );
  expect(differing).toEqual([]);
});

test('no English sentence stands in for an Arabic one', () => {
  const untranslated = [...texts.ar].filter(
    ([, text]) =>
      !/\p{Script=Arabic}/u.test(text) &&
      /[a-z]{4}/.test(text.replace(/{{.*?}}/g, '')),
  );
  expect(untranslated).toEqual([]);
});

test('no Arabic needs a vowel mark to tell "was closed" from the order "close"', () => {
  const passiveBeforeValue = /(^|\s)(أُغلق|فُتح|شُغّل|أُوقف)\s(المحبس\s)?{{/;
  expect(
    [...texts.ar].filter(([, text]) => passiveBeforeValue.test(text)),
  ).toEqual([]);
});

test('Arabic keeps six plural forms on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const t = require('../../src/i18n/translator').translator.getFixedT('ar');
      expect(
        [0, 1, 2, 3, 11, 100].map(count => t('queue.banner.errors', { count })),
      ).toEqual([
        'لا أخطاء في المزامنة',
        'خطأ واحد في المزامنة',
        'خطآن في المزامنة',
        '3 أخطاء في المزامنة',
        '11 خطأً في المزامنة',
        '100 خطأ في المزامنة',
      ]);
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

test.each([
  [-5, 'Just now', 'الآن'],
  [1.9, '1 minute ago', 'منذ دقيقة'],
  [179, '2 hours ago', 'منذ ساعتين'],
  [3 * 1440, '3 days ago', 'منذ 3 أيام'],
  [19 * 1440, '19 days ago', 'منذ 19 يومًا'],
  [800 * 1440, '2 years ago', 'منذ سنتين'],
])('an age of %d minutes reads "%s"', (minutes, ...words) => {
  expect(
    ['en', 'ar'].map(language =>
      ageText(translator.getFixedT(language), minutes * 60_000),
    ),
  ).toEqual(words);
});

test('a device in any Arabic locale starts in Arabic, and any other in English', () => {
  expect(
    ['ar', 'ar-JO', 'AR-u-nu-arab', 'arn-CL', 'fr-FR'].map(languageOf),
  ).toEqual(['ar', 'ar', 'ar', 'en', 'en']);
});
