import type { Columns } from '../columns';
import { findHeading } from '../headings';
import type { ImportOptions } from '../options';
import type { Source } from '../readers/source';
import { VAGUE_KIND_SPELLINGS } from '../spellings';
import { kindMeant } from './kindWords';
import { explainedBy, isMissing, remembering, typeMeant } from './words';

const SAMPLE_SIZE = 1_000;

/** For a file with no heading that plainly says "kind": the column that mostly holds words for kinds, or else one called "type". */
export function findKindColumn(
  { columns: headings, rows }: Source,
  { type, ...others }: Columns,
  options: ImportOptions,
): number | undefined {
  const explained = explainedBy(options, 'kind');
  const isKind = remembering(text =>
    Boolean(explained(text) ?? kindMeant(text)),
  );
  const step = Math.ceil(rows.length / SAMPLE_SIZE);
  const sample = rows.filter((_, at) => at % step === 0);
  const taken = new Set(Object.values(others));
  const scores = headings.map((_, column) => {
    const texts = sample.flatMap(({ cells }) => cells[column] || []);
    const known = taken.has(column) ? 0 : texts.filter(isKind).length;
    return known > texts.length / 2 ? known : 0;
  });
  const best = Math.max(...scores);
  if (best > 0) {
    return scores.indexOf(best);
  }
  const free = headings.map((heading, column) =>
    taken.has(column) ? '' : heading,
  );
  const vague = type ?? findHeading(free, VAGUE_KIND_SPELLINGS) ?? -1;
  const saysMore = (text = ''): boolean => !isMissing(text) && !typeMeant(text);
  return rows.some(({ cells }) => saysMore(cells[vague])) ? vague : undefined;
}
