import { limits } from '@waterops/domain';
import { ATTRIBUTE_PREFIX } from '../../export/choices';
import type { SourceRow } from '../readers/source';
import { filled } from './words';

const UNSTORABLE = /[\0\ud800-\udfff]/gu;
/** Also true of a whole surrogate pair, but much quicker to test. */
const MAYBE_UNSTORABLE = /[\0\ud800-\udfff]/;
/** The most that JSON makes of one character. */
const LONGEST_ESCAPE = 6;

function cut(text: string, length: number): string {
  const kept = text.length > length ? `${text.slice(0, length - 1)}…` : text;
  return (
    MAYBE_UNSTORABLE.test(kept) ? kept.replace(UNSTORABLE, '') : kept
  ).trim();
}

/** Keeps a row's other columns as text. What passes a record's limits is cut, and the row noted. */
export class Attributes {
  readonly cutRows = new Set<number>();
  private readonly columnsByHeading = new Map<string, number>();

  constructor(
    headings: readonly string[],
    isKept: (column: number) => boolean,
  ) {
    headings.forEach((written, column) => {
      const own = written.startsWith(ATTRIBUTE_PREFIX)
        ? written.slice(ATTRIBUTE_PREFIX.length)
        : written;
      const heading = cut(own, limits.nameMax);
      if (heading && isKept(column)) {
        const isRepeat = this.columnsByHeading.has(heading);
        this.columnsByHeading.set(
          isRepeat
            ? `${cut(own, limits.nameMax - 10)} (${column + 1})`
            : heading,
          column,
        );
      }
    });
  }

  /** `used` are the columns that gave this row a field, where other rows keep them. */
  of(
    { cells, number }: SourceRow,
    used: readonly unknown[] = [],
  ): Record<string, string> | undefined {
    const pairs: [heading: string, text: string][] = [];
    let length = 0;
    for (const [heading, column] of this.columnsByHeading) {
      const text = used.includes(column) ? '' : filled(cells[column]);
      if (text.length > limits.attributeTextMax) {
        this.cutRows.add(number);
      }
      if (text) {
        pairs.push([heading, cut(text, limits.attributeTextMax)]);
        length += heading.length + text.length + 1;
      }
    }
    const surelyFits =
      pairs.length <= limits.attributeCountMax &&
      length * LONGEST_ESCAPE < limits.attributesLengthMax;
    const kept = surelyFits ? pairs : thoseThatFit(pairs);
    if (kept.length < pairs.length) {
      this.cutRows.add(number);
    }
    return kept.length > 0 ? Object.fromEntries(kept) : undefined;
  }
}

function thoseThatFit<Pair>(pairs: readonly Pair[]): Pair[] {
  let room = limits.attributesLengthMax - 1;
  return pairs
    .slice(0, limits.attributeCountMax)
    .filter(pair => (room -= JSON.stringify(pair).length - 1) >= 0);
}
