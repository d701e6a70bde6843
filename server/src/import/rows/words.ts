import { foldForSearch } from '@waterops/domain';
import type {
  AssetType,
  ClosingDirection,
  KnownStatus,
} from '@waterops/domain';
import type { ImportOptions, WordField } from '../options';

const TEXTS_REMEMBERED = 10_000;

/** Most columns repeat a few words, so each is worked out once. */
export function remembering<T>(read: (text: string) => T): (text: string) => T {
  const results = new Map<string, T>();
  return text => {
    if (results.has(text)) {
      return results.get(text) as T;
    }
    const result = read(text);
    if (results.size < TEXTS_REMEMBERED) {
      results.set(text, result);
    }
    return result;
  };
}

export function plainWords(text: string): string {
  return foldForSearch(text.normalize('NFKC')).replace(/[\s_]+/g, ' ');
}

function vocabulary<T>(
  meanings: [meaning: T, words: string][],
): (text: string) => T | undefined {
  const byWord = new Map(
    meanings.flatMap(([meaning, words]) =>
      words.split(',').map(word => [plainWords(word), meaning] as const),
    ),
  );
  return remembering(text =>
    byWord.get(plainWords(text).replace(/\b-\b/g, ' ')),
  );
}

/** What `--value` says that a word of the file's means. */
export function explainedBy(
  { value = [] }: ImportOptions,
  field: WordField,
): (text: string) => string | undefined {
  const given = value.filter(([name]) => name === field);
  const meanings = new Map(
    given.map(([, text, meaning]) => [plainWords(text), meaning]),
  );
  return text => meanings.get(plainWords(text));
}

export const typeMeant = vocabulary<AssetType>([
  ['valve', 'valve, محبس, صمام'],
  ['well', 'well, بئر'],
]);

export const statusMeant = vocabulary<KnownStatus>([
  ['open', 'open, opened, fully open, مفتوح, مفتوحة'],
  [
    'closed',
    'closed, close, shut, fully closed, مغلق, مغلقة, مقفل, مقفلة, مقفول, مسكر',
  ],
  [
    'running',
    'running, run, on, started, operating, operational, working, pumping, active, يعمل, تعمل, عامل, عاملة, شغال, شغالة, مشغل, قيد التشغيل',
  ],
  [
    'stopped',
    'stopped, stop, off, idle, inactive, not running, not working, متوقف, متوقفة, موقوف, واقف, مطفأ, لا يعمل, لا تعمل',
  ],
]);

/** Words that say how a valve is meant to stand, and not how it stands. */
export const normalMeant = vocabulary<KnownStatus>([
  [
    'open',
    'normally open, normally opened, normal open, n.o., n.o, n/o, مفتوح عادة, عادة مفتوح, مفتوح طبيعيا',
  ],
  [
    'closed',
    'normally closed, normally close, normally shut, normal closed, nc, n.c., n.c, n/c, مغلق عادة, عادة مغلق, مغلق طبيعيا',
  ],
]);

export const directionMeant = vocabulary<ClosingDirection>([
  [
    'clockwise',
    `clockwise, clock wise, cw, right, right hand, rh, r,
    مع عقارب الساعة, باتجاه عقارب الساعة, مع اتجاه عقارب الساعة, في اتجاه عقارب الساعة, يمين, لليمين`,
  ],
  [
    'anticlockwise',
    `anticlockwise, anti clockwise, counterclockwise, counter clockwise, acw, ccw, left, left hand, lh, l,
    عكس عقارب الساعة, عكس اتجاه عقارب الساعة, بعكس عقارب الساعة, ضد عقارب الساعة, يسار, لليسار`,
  ],
]);

export const flagMeant = vocabulary([
  [true, 'true, t, yes, y, 1, نعم, صواب'],
  [false, 'false, f, no, n, 0, لا, خطأ'],
]);

const placeholderMeant = vocabulary([
  [
    true,
    '-, --, ?, n/a, na, #n/a, null, <null>, none, unknown, غير معروف, غير معروفة, غير محدد, مجهول',
  ],
]);

/** Whether a cell is empty, or holds what people write for "no value". */
export function isMissing(text: string): boolean {
  return text === '' || placeholderMeant(text) === true;
}

/** What QGIS, ArcGIS and Excel write where there is no value. */
const EMPTY_MARKS = ['NULL', '<Null>', '#N/A'];

export function filled(cell = ''): string {
  return EMPTY_MARKS.includes(cell) ? '' : cell;
}
