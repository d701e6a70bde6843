import type { Columns } from '../columns';
import { findHeading } from '../headings';
import type { ImportOptions } from '../options';
import type { Source } from '../readers/source';
import { VAGUE_KIND_SPELLINGS } from '../spellings';
import { kindMeant } from './kindWords';
import { explainedBy, isMissing, remembering, typeMeant } from './words';

const SAMPLE_SIZE = 1_000;
const SAYS_VALVE = /valve|محبس|صمام/i;
/** So a tenth of the rows saying "Air Valve" is enough, where "Air" takes half. */
const PLAIN_EVIDENCE = 5;

/** "Other" may stand in any column, and "WO 1234" is more likely a work order than a washout. */
function evidenceIn(text: string): number {
  const kind = kindMeant(text);
  if (!kind || kind === 'other') {
    return 0;
  }
  return SAYS_VALVE.test(text) ? PLAIN_EVIDENCE : Number(!/\d/.test(text));
}

/** For a file with no heading that plainly says "kind": the column that mostly holds words for kinds, or else one called "type". */
export function findKindColumn(
  { columns: headings, rows }: Source,
  { type, ...others }: Columns,
  options: ImportOptions,
): number | undefined {
  const explained = explainedBy(options, 'kind');
  const weightOf = remembering(text =>
    explained(text) ? 1 : evidenceIn(text),
  );
  const step = Math.ceil(rows.length / SAMPLE_SIZE);
  const sample = rows.filter((_, at) => at % step === 0);
  const taken = new Set(Object.values(others));
  const scores = headings.map((_, column) => {
    const texts = taken.has(column)
      ? []
      : sample.flatMap(({ cells }) => cells[column] || []);
    const score = texts.reduce((sum, text) => sum + weightOf(text), 0);
    return score > sample.length / 2 ? score : 0;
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
