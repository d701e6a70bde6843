import { assetTypes } from '@waterops/domain';
import type { AssetFields, AssetType } from '@waterops/domain';
import { headingKey } from '../headings';
import type { SourceRow } from '../readers/source';
import {
  PURPOSE_SPELLINGS,
  usualSpellings,
  VAGUE_KIND_SPELLINGS,
} from '../spellings';
import type { Cells } from './cells';
import { readName, readNote } from './fields';
import { hintsAtOtherKind, kindMeant } from './kindWords';
import {
  readCloses,
  readKind,
  readNormal,
  readStatus,
  readTurns,
} from './values';
import { explainedBy, remembering } from './words';

type Kinded = Pick<AssetFields, 'kind' | 'kindLabel'>;

const SECOND_KIND_HEADINGS = [
  ...usualSpellings.kind,
  ...VAGUE_KIND_SPELLINGS,
  ...PURPOSE_SPELLINGS,
].map(headingKey);

/** A washout is often a gate valve, with "Gate" in one column and "Washout" in another. */
function kindReader(cells: Cells): (row: SourceRow) => Kinded {
  // "Unknown" is asked about too, so that it does not pass for a shut-off valve.
  const kindOf = cells.reader('kind', readKind, text => !text);
  const labelOf = remembering(text => readName(text, 'kind'));
  const isChosen =
    cells.options.map?.kind !== undefined ||
    cells.columns.kindLabel !== undefined;
  const others = cells.headings.flatMap((heading, column) =>
    !isChosen &&
    column !== cells.columns.kind &&
    SECOND_KIND_HEADINGS.includes(headingKey(heading))
      ? column
      : [],
  );
  const explained = explainedBy(cells.options, 'kind');
  const purposeOf = remembering(text => {
    const meaning = explained(text);
    if (meaning !== undefined) {
      return text && meaning ? readKind(meaning) : undefined;
    }
    const kind = hintsAtOtherKind(text) ? readKind(text) : kindMeant(text);
    // A gate valve whose use is "Other" still shuts off.
    return kind === 'other' ? undefined : kind;
  });
  return row => {
    let [kind, word] = [kindOf(row), cells.text(row, 'kind')];
    for (const column of others) {
      const purpose = purposeOf(row.cells[column] ?? '');
      if (purpose && purpose !== kind && (kind ?? 'shutoff') === 'shutoff') {
        [kind, word] = [purpose, row.cells[column]];
      }
    }
    const label = cells.text(row, 'kindLabel') || (word === kind ? '' : word);
    return { kind, kindLabel: kind && (labelOf(label) ?? null) };
  };
}

/** Reads the fields that lines do not have. What a row leaves empty is undefined. */
export function assetFieldReader(
  cells: Cells,
): (row: SourceRow, type: AssetType) => Partial<AssetFields> {
  const [valve, well] = assetTypes.map(type => ({
    statusOf: cells.reader('status', (text, heading) =>
      readStatus(text, type, heading),
    ),
    normalOf: cells.reader('normal', (text, heading) =>
      readNormal(text, type, heading),
    ),
  }));
  const kindOf = kindReader(cells);
  const turnsOf = cells.reader('turns', readTurns);
  const closesOf = cells.reader('closes', readCloses);
  return (row, type) => {
    const { statusOf, normalOf } = type === 'valve' ? valve : well;
    const { kind, kindLabel }: Kinded = type === 'valve' ? kindOf(row) : {};
    const { status, normalStatus } = statusOf(row) ?? {};
    return {
      name: readName(cells.text(row, 'name'), 'name'),
      status,
      kind,
      kindLabel,
      normalStatus: normalOf(row) ?? normalStatus,
      turns: turnsOf(row),
      closes: closesOf(row),
      locationNote: readNote(cells.text(row, 'note'), 'note'),
    };
  };
}
