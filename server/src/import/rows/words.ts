import { foldForSearch, statusesOf } from '@waterops/domain';
import type { AssetStatus, AssetType } from '@waterops/domain';
import { quoted, RowProblem } from '../problems';

function vocabulary<T>(
  meanings: [meaning: T, words: string][],
): (text: string) => T | undefined {
  const byWord = new Map(
    meanings.flatMap(([meaning, words]) =>
      words.split(', ').map(word => [foldForSearch(word), meaning] as const),
    ),
  );
  return text =>
    byWord.get(foldForSearch(text.normalize('NFKC')).replace(/\s+/g, ' '));
}

const statusMeant = vocabulary<AssetStatus>([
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

const flagMeant = vocabulary([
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

export function readFlag(text: string, field: string): boolean {
  const flag = isMissing(text) ? false : flagMeant(text);
  if (flag === undefined) {
    throw new RowProblem(`${field} ${quoted(text)} is neither true nor false`);
  }
  return flag;
}

/** A column that is named for a status, such as `closed`, may say yes or no to it. */
export function readStatus(
  text: string,
  type: AssetType,
  columnName: string,
): AssetStatus {
  if (isMissing(text)) {
    return 'unknown';
  }
  const allowed = statusesOf(type);
  let status = statusMeant(text);
  if (!status) {
    const named = statusMeant(columnName);
    const flag = flagMeant(text);
    if (named && allowed.includes(named) && flag !== undefined) {
      status = flag ? named : allowed.find(other => other !== named);
    }
  }
  if (!status || !allowed.includes(status)) {
    throw new RowProblem(
      `status ${quoted(text)} is not recognised for a ${type}. Write one of ${allowed.join(', ')}`,
    );
  }
  return status;
}
