import {
  directionOfText,
  inReadingOrder,
  withLeadingMarks,
} from '../../src/i18n/textDirection';
import {
  joinFacts,
  joinList,
  leftToRight,
  translator,
} from '../../src/i18n/translator';

const signs = {
  '\u200e': '>',
  '\u200f': '<',
  '\u2066': 'L[',
  '\u2067': 'R[',
  '\u2069': ']',
};
const visible = text => text.replace(/\p{Cf}/gu, mark => signs[mark]);
const NOTE = 'K-31 يجب أن يفتح بعد K-32';

afterEach(() => translator.changeLanguage('en'));

test.each([
  [NOTE, 'rtl'],
  ['K-31 K-32 K-33 مغلقة', 'rtl'],
  ['PRV DN150 مكسور', 'rtl'],
  ['Gate valve مكسور ويجب تغييره', 'rtl'],
  ['(150mm) ماسورة', 'rtl'],
  ['K-31 وK-32', 'rtl'],
  ['محبس السوق is leaking again', 'ltr'],
  ['Close المحبس', 'ltr'],
  ['K-31', 'ltr'],
  ['-31.95, 35.91', 'ltr'],
])('"%s" runs %s in either language', (text, direction) => {
  expect(['ltr', 'rtl'].map(app => directionOfText(text, app))).toEqual([
    direction,
    direction,
  ]);
});

test.each([
  [NOTE, NOTE],
  ['أغلق K-31، K-32، K-33', 'أغلق L[K-31]، L[K-32]، K-33'],
  ['أدر K-31 12 لفة', 'أدر L[K-31] 12 لفة'],
  ['افتح 12-V يوم 2027-01-09', 'افتح L[12-V] يوم L[2027-01-09]'],
  ['عند Main Street 5 قرب السوق', 'عند Main Street 5 قرب السوق'],
  [
    `Told the night crew about this one\n${NOTE}`,
    `Told the night crew about this one\nR[${NOTE}]`,
  ],
])('in "%s" only what would be misread is isolated', (text, shown) => {
  expect(visible(inReadingOrder(text, directionOfText(text, 'ltr')))).toBe(
    shown,
  );
});

test('an Arabic sentence isolates each value by its own words, and keeps its direction', async () => {
  await translator.changeLanguage('ar');
  expect(
    visible(translator.t('queue.item.command.close', { code: '12-V' })),
  ).toBe('إغلاق <L[12-V]');
  expect(visible(joinFacts(NOTE, '-5', '12', 'الشمال'))).toBe(
    `<R[${NOTE}] · <L[-5] · 12 · الشمال`,
  );
  expect(visible(joinList(['K-31', 'K-32']))).toBe('<L[K-31]، <L[K-32]');
  expect(visible(leftToRight('-31.95, 35.91'))).toBe('L[-31.95, 35.91]');
  expect(directionOfText(joinFacts('North Hill', 'V-1'), 'rtl')).toBe('rtl');
});

test('an English sentence isolates Arabic, and is otherwise left as it is', () => {
  const facts = joinFacts('V-12', null, 'محبس السوق القديم');
  expect(visible(facts)).toBe('V-12 · >R[محبس السوق القديم]');
  expect(directionOfText(facts, 'ltr')).toBe('ltr');
  expect(translator.t('queue.item.report', { code: '<b>&' })).toBe(
    'New report on <b>&',
  );
});

test('a phone gets a mark only on the lines whose first letter would mislead it', () => {
  expect(visible(withLeadingMarks(`${NOTE}\nثم K-33`, 'rtl', 'ltr'))).toBe(
    `<${NOTE}\nثم K-33`,
  );
  expect(visible(withLeadingMarks('3 / 500', 'ltr', 'rtl'))).toBe('>3 / 500');
  expect(withLeadingMarks('1 queued', 'ltr', 'ltr')).toBe('1 queued');
});
